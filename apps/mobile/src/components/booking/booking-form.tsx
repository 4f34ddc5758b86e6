import { MAX_NOTE_LENGTH } from '@aaiye/rules/booking';
import { isClosedOn } from '@aaiye/rules/slots';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferPicker } from '@/components/offer/offer-picker';
import { Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { FormTextField } from '@/components/ui/text-field';

import { BookingBar } from './booking-bar';
import { DateRail } from './date-rail';
import { PartySize } from './party-size';
import { SlotPicker } from './slot-picker';
import { type DraftStart, useBookingDraft } from './use-booking-draft';

export function BookingForm({ restaurant, preset, changing }: DraftStart): ReactNode {
  const { t } = useTranslation();
  const draft = useBookingDraft({ restaurant, preset, changing });
  const { date, partySize, note, chosen, choose } = draft;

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
            dates={draft.dates}
            isClosed={(day) => isClosedOn(restaurant, day)}
            value={date}
            onChange={(day) => choose({ date: day })}
          />
        </Section>
        <SlotPicker
          query={draft.slots}
          slots={draft.daySlots}
          isDateClosed={isClosedOn(restaurant, date)}
          partySize={partySize}
          canChoose={draft.canChoose}
          value={chosen?.slot}
          opensOn={draft.isTouched ? undefined : chosen?.slot}
          onChange={(time) => choose({ slot: time })}
        />
        <OfferPicker
          offers={draft.offers}
          value={draft.offerId}
          onChange={(id) => choose({ offerId: id })}
        />
        <FormTextField
          control={draft.control}
          name="note"
          label={t('booking.form.note')}
          placeholder={t('booking.form.notePlaceholder')}
          hint={`${note?.length ?? 0} / ${MAX_NOTE_LENGTH}`}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Body>
      <BookingBar draft={draft} changing={changing} />
    </>
  );
}
