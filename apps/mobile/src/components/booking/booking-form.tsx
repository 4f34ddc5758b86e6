import { changesTerms, DEFAULT_PARTY_SIZE, MAX_NOTE_LENGTH } from '@aaiye/rules/booking';
import { bookableDates, isClosedOn, sittingsOn } from '@aaiye/rules/slots';
import { dayOf } from '@aaiye/rules/time';
import { isWaitlistOpen } from '@aaiye/rules/waitlist';
import { type Booking, type BookingRequest, bookingRequest } from '@aaiye/schemas/booking';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { type Slot } from '@aaiye/schemas/slot';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { useOffers } from '@/api/offers';
import { useSlots } from '@/api/slots';
import { offerHeadline } from '@/components/offer/offer-headline';
import { OfferPicker } from '@/components/offer/offer-picker';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { ChangeHint } from './change-hint';
import { DateRail } from './date-rail';
import { withOwnSeats } from './own-seats';
import { PartySize } from './party-size';
import { SlotFullNotice } from './slot-full-notice';
import { SlotPicker } from './slot-picker';
import { useTableRequest } from './use-table-request';

const ACTIONS = {
  book: { send: 'booking.form.submit', signIn: 'booking.form.signInFirst' },
  wait: { send: 'waitlist.join', signIn: 'waitlist.signInFirst' },
  change: { send: 'booking.change.submit', signIn: 'booking.form.signInFirst' },
} as const;

interface Props {
  restaurant: RestaurantDetail;
  /** What the diner has already chosen on the way here. */
  preset: Partial<BookingRequest>;
  /** The booking to change, in place of making one. */
  changing?: Booking;
}

export function BookingForm({ restaurant, preset, changing }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const needsSignIn = useNeedsSignIn();
  const book = useTableRequest(changing);

  const today = dayOf(now);
  const hasSittings = (date: string): boolean => sittingsOn(restaurant, date, now).length > 0;
  const dates = bookableDates(now).filter((date) => date >= today || hasSittings(date));
  const firstDate = dates.find(hasSittings) ?? today;

  const { control, setValues, handleSubmit } = useForm<BookingRequest>({
    resolver: zodResolver(bookingRequest),
    defaultValues: {
      restaurantId: restaurant.id,
      date: firstDate,
      partySize: DEFAULT_PARTY_SIZE,
      ...preset,
    },
  });
  const [wantedDate, wantedSlot, partySize, offerId, note] = useWatch({
    control,
    name: ['date', 'slot', 'partySize', 'offerId', 'note'],
  });
  // An old link, a wrong clock on the phone or the turn of midnight can leave a date that is gone.
  // The form keeps it until the diner chooses, since the server's clock may yet bring it back.
  const [date, slot] = dates.includes(wantedDate) ? [wantedDate, wantedSlot] : [firstDate, ''];

  const slots = useSlots(restaurant.id, date);
  const own = changing?.date === date ? changing : undefined;
  const daySlots = slots.data && own ? withOwnSeats(slots.data, own) : (slots.data ?? []);
  const hasRoom = ({ seatsLeft }: Slot): boolean => seatsLeft >= partySize;
  const canWaitFor = ({ startsAt }: Slot): boolean =>
    !changing && partySize <= restaurant.capacityPerSlot && isWaitlistOpen(startsAt, now);
  const canChoose = (each: Slot): boolean => hasRoom(each) || canWaitFor(each);
  const chosen = daySlots.find(
    (each) => each.slot === slot && (canChoose(each) || book.isUnanswered),
  );
  const waits = Boolean(chosen && !hasRoom(chosen) && !book.isUnanswered);

  const offers = useOffers(restaurant.id, date);
  const offer =
    own && own.offerId === offerId ? own.offer : offers.data?.find(({ id }) => id === offerId);
  // The choice stays in the form, so that it comes back with a date on which the offer runs.
  const isOfferDropped = Boolean(offerId && offers.data && !offer);

  const choose = (values: Partial<BookingRequest>): void => {
    if (book.isPending) return;
    book.reset();
    setValues({ date, slot, ...values });
  };
  const submit = handleSubmit((request) =>
    book.send(isOfferDropped ? { ...request, offerId: null } : request, {
      waits,
      onError: ({ code }) => code === 'offer_unavailable' && offers.refetch(),
    }),
  );
  const guests = t('common.guests', { count: partySize });
  const table = chosen ? dotted(sittingLabel(chosen, now), guests) : t('booking.form.chooseTime');
  const hasNewTerms = changing && changesTerms(changing, { date, slot, partySize, offerId });
  const isUnchanged = changing && !hasNewTerms && (note || null) === changing.note;
  const action = waits ? ACTIONS.wait : ACTIONS[changing ? 'change' : 'book'];

  return (
    <>
      <Header
        title={t(changing ? 'booking.change.title' : 'booking.form.title')}
        subtitle={restaurant.name}
      />
      <Body>
        <PartySize value={partySize} onChange={(size) => choose({ partySize: size })} />
        <Section minor title={t('booking.form.date')}>
          <DateRail
            dates={dates}
            isClosed={(day) => isClosedOn(restaurant, day)}
            value={date}
            onChange={(day) => choose({ date: day })}
          />
        </Section>
        <SlotPicker
          query={slots}
          slots={daySlots}
          isDateClosed={isClosedOn(restaurant, date)}
          partySize={partySize}
          canChoose={canChoose}
          value={chosen?.slot}
          onChange={(time) => choose({ slot: time })}
        />
        <OfferPicker offers={offers} value={offerId} onChange={(id) => choose({ offerId: id })} />
        <FormTextField
          control={control}
          name="note"
          label={t('booking.form.note')}
          placeholder={t('booking.form.notePlaceholder')}
          hint={`${note?.length ?? 0} / ${MAX_NOTE_LENGTH}`}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Body>
      <ActionBar>
        {book.error?.code === 'slot_full' ? (
          <SlotFullNotice
            slots={daySlots}
            refused={{ slot, partySize }}
            onChoose={(time) => choose({ slot: time })}
          />
        ) : (
          <ErrorNotice error={book.error} />
        )}
        {isOfferDropped && !book.error && (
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
        {hasNewTerms && <ChangeHint booking={changing} isRefused={Boolean(book.error?.status)} />}
        <Button
          label={t(needsSignIn ? action.signIn : action.send)}
          needsNetwork
          disabled={!chosen || isUnchanged}
          busy={book.isPending}
          onPress={needsSignIn ? () => router.push('/sign-in') : submit}
        />
      </ActionBar>
    </>
  );
}
