import { DEFAULT_PARTY_SIZE, MAX_GUEST_NAME_LENGTH, MAX_NOTE_LENGTH } from '@aaiye/rules/booking';
import { FORGET_GUESTS_AFTER_DAYS } from '@aaiye/rules/privacy';
import { bookableDates, sittingsOn } from '@aaiye/rules/slots';
import { type Day, dayOf, type Time } from '@aaiye/rules/time';
import { type PhoneBookingRequest, phoneBookingRequest } from '@aaiye/schemas/desk';
import { phone } from '@aaiye/schemas/fields';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type Slot } from '@aaiye/schemas/slot';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBookByPhone } from '@/api/desk';
import { usePartnerDays } from '@/api/partner';
import { useSlots } from '@/api/slots';
import { DateRail } from '@/components/booking/date-rail';
import { PartySize } from '@/components/booking/party-size';
import { SlotPicker } from '@/components/booking/slot-picker';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FieldError, FormTextField } from '@/components/ui/text-field';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { openSchedule } from '../open-schedule';
import { whyUnbookable } from '../why-unbookable';

const typedRequest = phoneBookingRequest.extend({
  guestPhone: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(phone.nullable()),
});

interface Props {
  restaurant: PartnerRestaurant;
  /** What the desk was showing. */
  preset: { date?: Day; slot?: Time };
}

export function PhoneBookingForm({ restaurant, preset }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const book = useBookByPhone();
  const restaurantId = restaurant.id;
  const dates = bookableDates(now).filter(
    (day) => day >= dayOf(now) || sittingsOn(restaurant, day, now).length > 0,
  );

  const { control, setValues, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedRequest),
    defaultValues: {
      restaurantId,
      date: dates.find((day) => day === preset.date) ?? dayOf(now),
      slot: preset.slot,
      partySize: DEFAULT_PARTY_SIZE,
      guestName: '',
      guestPhone: '',
    },
  });
  const [date, slot, partySize, ...typed] = useWatch({
    control,
    name: ['date', 'slot', 'partySize', 'guestName', 'guestPhone', 'note'],
  });
  const slots = useSlots(restaurantId, date);
  const { data: days } = usePartnerDays(restaurantId);
  const isClosed = (day: Day): boolean => Boolean(days?.find((each) => each.date === day)?.closed);
  // After a request that got no answer, the missing seats may be this party's own.
  const isUnanswered = book.isError && !book.error.status;
  const canChoose = (each: Slot): boolean =>
    each.seatsLeft >= partySize || (isUnanswered && each.slot === slot);
  const chosen = slots.data?.find((each) => each.slot === slot && canChoose(each));
  const choose = (
    values: Partial<Pick<PhoneBookingRequest, 'date' | 'slot' | 'partySize'>>,
  ): void => {
    if (book.isPending) return;
    book.reset();
    setValues(values);
  };

  // Only once the guard has let go of the screen.
  const booked = book.data;
  useEffect(() => {
    if (!booked) return;
    const params = { restaurantId, date: booked.date, addedId: booked.id };
    router.dismissTo({ pathname: '/partner', params });
  }, [restaurantId, booked]);

  const obstacle = whyUnbookable(restaurant);
  const guests = t('common.guests', { count: partySize });
  const { errors } = formState;
  const wrongField = errors.guestName
    ? t('desk.phone.name')
    : errors.guestPhone && t('desk.phone.number');

  return (
    <>
      <UnsavedGuard hasChanges={typed.some(Boolean) && !book.isSuccess} />
      <Header title={t('desk.phone.title')} subtitle={restaurant.name} />
      <Body>
        <PartySize value={partySize} onChange={(size) => choose({ partySize: size })} />
        <DateRail
          dates={dates}
          isClosed={isClosed}
          value={date}
          onChange={(day) => choose({ date: day })}
        />
        {obstacle ? (
          <Notice icon="time" title={obstacle}>
            <Button
              compact
              label={t('partner.day.setUp')}
              onPress={() => openSchedule(restaurantId)}
            />
          </Notice>
        ) : (
          <SlotPicker
            query={slots}
            isDateClosed={isClosed(date)}
            slots={slots.data ?? []}
            partySize={partySize}
            canChoose={canChoose}
            value={chosen?.slot}
            onChange={(time) => choose({ slot: time })}
          />
        )}
        <FormTextField
          control={control}
          name="guestName"
          label={t('desk.phone.name')}
          maxLength={MAX_GUEST_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="guestPhone"
          label={t('desk.phone.number')}
          hint={t('desk.phone.numberHint', { days: FORGET_GUESTS_AFTER_DAYS })}
          prefix="+91"
          inputMode="tel"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="note"
          label={t('desk.phone.note')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Body>
      <ActionBar>
        <ErrorNotice error={book.error} />
        {wrongField && (
          <FieldError message={t('partner.schedule.fixFirst', { field: wrongField })} />
        )}
        <Text type="strong" color={chosen ? 'ink' : 'inkSoft'} centered aria-live="polite">
          {chosen ? dotted(sittingLabel(chosen, now), guests) : t('booking.form.chooseTime')}
        </Text>
        <Button
          label={t('desk.phone.submit')}
          needsNetwork
          disabled={!chosen}
          busy={book.isPending}
          onPress={handleSubmit((request) => book.mutate(request))}
        />
      </ActionBar>
    </>
  );
}
