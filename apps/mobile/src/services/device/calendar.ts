// The newer interface opens its form from a calendar, and finding one needs a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { type CalendarEvent } from '../calendar';

const FIRST_IOS_TO_NEED_NO_PERMISSION = 17;

/** Opens the calendar's own form. A shared .ics file wouldn't do: iOS offers it to no calendar. */
export async function addToDeviceCalendar({ start, end, ...words }: CalendarEvent): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_TO_NEED_NO_PERMISSION) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ ...words, startDate: start, endDate: end });
}
