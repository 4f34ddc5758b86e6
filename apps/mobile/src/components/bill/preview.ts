import {
  type Bill,
  type BillChoices,
  type BillRefusal,
  coversPart,
  MAX_BILL,
  MIN_PAYABLE,
  workOutBill,
} from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { parseRupees, type RupeesProblem } from '@aaiye/rules/money';
import { type DinerBillTerms } from '@aaiye/schemas/bill';
import { type OfferSummary } from '@aaiye/schemas/offer';
import { t } from 'i18next';

/** The bill as it is typed. */
export interface Draft {
  amount: string;
  covered: string;
  offerId: string | null;
  usePromo: boolean;
}

interface Preview {
  ready?: { bill: Bill; choices: BillChoices };
  errors?: { amount?: string; covered?: string };
}

/** Each offer once. The booked one comes first, as it stood when it was chosen. */
export function offersIn({ offers, bookedOffer }: DinerBillTerms): OfferSummary[] {
  return bookedOffer ? [bookedOffer, ...offers.filter(({ id }) => id !== bookedOffer.id)] : offers;
}

export function chosenOffer(terms: DinerBillTerms, { offerId }: Draft): OfferSummary | undefined {
  const offers = offersIn(terms).filter(coversPart);
  return (
    offers.find(({ id }) => id === offerId) ?? offers.find(({ id }) => id === terms.bookedOffer?.id)
  );
}

function refuse(field: 'amount' | 'covered', problem: RupeesProblem | BillRefusal): Preview {
  const limits = { min: formatPaise(MIN_PAYABLE), max: formatPaise(MAX_BILL) };
  return { errors: { [field]: t(`bill.problem.${problem}`, limits) } };
}

export function previewOf(terms: DinerBillTerms, draft: Draft): Preview {
  const billAmount = parseRupees(draft.amount);
  if (typeof billAmount === 'string') return refuse('amount', billAmount);
  const offer = chosenOffer(terms, draft);
  const covered = offer ? parseRupees(draft.covered) : 'empty';
  const coveredAmount = covered === 'empty' ? null : covered;
  if (typeof coveredAmount === 'string') return refuse('covered', coveredAmount);

  const choices = { billAmount, usePromo: draft.usePromo, offerId: offer?.id, coveredAmount };
  const bill = workOutBill(terms, choices);
  if (typeof bill === 'string')
    return refuse(bill === 'covers_too_much' ? 'covered' : 'amount', bill);
  return { ready: { bill, choices } };
}
