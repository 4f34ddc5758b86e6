import { type Booking } from '@aaiye/schemas/booking';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { offerHeadline } from '@/components/offer/offer-headline';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { visitLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { ChangeHint } from './change-hint';
import { SlotFullNotice } from './slot-full-notice';
import { type BookingDraft } from './use-booking-draft';

const ACTIONS = {
  book: { send: 'booking.form.submit', signIn: 'booking.form.signInFirst' },
  wait: { send: 'waitlist.join', signIn: 'waitlist.signInFirst' },
  change: { send: 'booking.change.submit', signIn: 'booking.form.signInFirst' },
} as const;

interface Props {
  draft: BookingDraft;
  changing?: Booking;
}

/** Sums the form up and sends it, or says why it was refused. */
export function BookingBar({ draft, changing }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const needsSignIn = useNeedsSignIn();
  const { book, chosen, partySize, offer, note, waits, hasNewTerms } = draft;
  const table = chosen ? visitLabel({ ...chosen, partySize }, now) : t('booking.form.chooseTime');
  const isUnchanged = changing && !hasNewTerms && (note || null) === changing.note;
  const action = waits ? ACTIONS.wait : ACTIONS[changing ? 'change' : 'book'];

  return (
    <ActionBar>
      {book.error?.code === 'slot_full' ? (
        <SlotFullNotice
          slots={draft.daySlots}
          refused={draft}
          onChoose={(time) => draft.choose({ slot: time })}
        />
      ) : (
        <ErrorNotice error={book.error} />
      )}
      {draft.isOfferDropped && !book.error && (
        <Notice
          isNews
          tone="caution"
          icon="pricetag"
          title={t('offer.choice.dropped')}
          message={t('offer.choice.droppedHint')}
        />
      )}
      <Text type="strong" color={chosen ? 'ink' : 'inkSoft'} centered aria-live="polite">
        {dotted(table, offer && offerHeadline(offer))}
      </Text>
      {waits && (
        <Text type="small" color="inkSoft" centered>
          {t('waitlist.offer')}
        </Text>
      )}
      {changing && hasNewTerms && (
        <ChangeHint booking={changing} isRefused={Boolean(book.error?.status)} />
      )}
      <Button
        label={t(needsSignIn ? action.signIn : action.send)}
        needsNetwork
        disabled={!chosen || isUnchanged}
        busy={book.isPending}
        onPress={needsSignIn ? () => router.push('/sign-in') : draft.submit}
      />
    </ActionBar>
  );
}
