export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string;
  notes: string;
}

/** Offers an event to the person's calendar. Leaving without saving it is not a failure. */
export type AddToCalendar = (event: CalendarEvent) => Promise<void>;
