import { DEFAULT_PARTY_SIZE, MAX_NOTE_LENGTH, MAX_PARTY_SIZE } from '@aaiye/rules/booking';
import { bookableDates, sittingsOn } from '@aaiye/rules/slots';
import { dayOf } from '@aaiye/rules/time';
import { type BookingRequest, bookingRequest } from '@aaiye/schemas/booking';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { useBookTable } from '@/api/bookings';
import { useOffers } from '@/api/offers';
import { useSlots } from '@/api/slots';
import { offerHeadline } from '@/components/offer/offer-headline';
import { OfferPicker } from '@/components/offer/offer-picker';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

import { DateRail } from './date-rail';
import { SlotFullNotice } from './slot-full-notice';
import { SlotGrid } from './slot-grid';

interface Props {
  restaurant: Restaurant;
  /** What the diner has already chosen on the way here. */
  preset: Partial<BookingRequest>;
}

export function BookingForm({ restaurant, preset }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const needsSignIn = useNeedsSignIn();
  const book = useBookTable();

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
  const [date, slot, partySize, offerId, note] = useWatch({
    control,
    name: ['date', 'slot', 'partySize', 'offerId', 'note'],
  });
  // An old link, a wrong clock on the phone or the turn of midnight can leave a date that is gone.
  const isDateGone = !dates.includes(date);
  useEffect(() => {
    if (isDateGone) setValues({ date: firstDate, slot: '' });
  }, [isDateGone, firstDate, setValues]);

  const slots = useSlots(restaurant.id, date);
  // After a request that got no answer, the missing seats may be the diner's own.
  const isUnanswered = book.isError && !book.error.status;
  const chosen = slots.data?.find(
    (each) => each.slot === slot && (each.seatsLeft >= partySize || isUnanswered),
  );
  const offers = useOffers(restaurant.id, date);
  const offer = offers.data?.find(({ id }) => id === offerId);
  // The choice stays in the form, so that it comes back with a date on which the offer runs.
  const isOfferDropped = Boolean(offerId && offers.data && !offer);

  const choose = (values: Partial<BookingRequest>): void => {
    if (book.isPending) return;
    book.reset();
    setValues(values);
  };
  const submit = handleSubmit((request) =>
    book.mutate(isOfferDropped ? { ...request, offerId: null } : request, {
      onSuccess: ({ id }) => router.replace(`/booking/${id}`),
      onError: ({ code }) => code === 'offer_unavailable' && offers.refetch(),
    }),
  );
  const guests = t('common.guests', { count: partySize });
  const table = chosen ? dotted(sittingLabel(chosen, now), guests) : t('booking.form.chooseTime');

  return (
    <>
      <Header title={t('booking.form.title')} subtitle={restaurant.name} />
      <Body>
        <Section
          title={guests}
          aside={
            <Stepper
              label={t('booking.form.party')}
              value={partySize}
              max={MAX_PARTY_SIZE}
              onChange={(size) => choose({ partySize: size })}
            />
          }
        />
        <Section minor title={t('booking.form.date')}>
          <DateRail dates={dates} value={date} onChange={(day) => choose({ date: day })} />
        </Section>
        <QueryView query={slots} skeleton={<RowsSkeleton height={sizes.target} />}>
          {(daySlots) =>
            daySlots.length > 0 ? (
              <SlotGrid
                slots={daySlots}
                partySize={partySize}
                value={chosen?.slot}
                onChange={(time) => choose({ slot: time })}
              />
            ) : (
              <Notice
                icon="moon"
                title={t('booking.form.noSlots')}
                message={t('booking.form.noSlotsHint')}
              />
            )
          }
        </QueryView>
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
        {book.error?.code === 'slot_full' && book.variables ? (
          <SlotFullNotice
            slots={slots.data ?? []}
            refused={book.variables}
            onChoose={(time) => choose({ slot: time })}
          />
        ) : (
          <ErrorNotice error={book.error} />
        )}
        {isOfferDropped && !book.error && (
          <Notice
            tone="caution"
            icon="pricetag"
            title={t('offer.choice.dropped')}
            message={t('offer.choice.droppedHint')}
          />
        )}
        <Text type="strong" color={chosen ? 'ink' : 'inkSoft'} centered aria-live="polite">
          {dotted(table, offer && offerHeadline(offer))}
        </Text>
        <Button
          label={t(needsSignIn ? 'booking.form.signInFirst' : 'booking.form.submit')}
          needsNetwork
          disabled={!chosen}
          busy={book.isPending}
          onPress={needsSignIn ? () => router.push('/sign-in') : submit}
        />
      </ActionBar>
    </>
  );
}
