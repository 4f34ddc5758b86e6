import { formatTime } from '@aaiye/rules/format';
import { reminderWindow } from '@aaiye/rules/reminder';
import { dayOf, NIGHT_ENDS, timeOf } from '@aaiye/rules/time';

import { type Context } from '../../core/context';
import { claimReminders, type Reminder } from '../../queries/bookings/reminders';
import { type Message, queueMessages } from '../../queries/messages/queue';

function dayWord(start: Date, now: Date): string {
  if (dayOf(start) === dayOf(now)) return 'today';
  return timeOf(start) < NIGHT_ENDS ? 'tonight' : 'tomorrow';
}

function messageOf(reminder: Reminder, now: Date): Message {
  const { bookingId, userId, restaurantName, partySize } = reminder;
  const start = new Date(reminder.startsAt);
  return {
    userId,
    topic: 'reminders',
    content: {
      title: `See you ${dayWord(start, now)} at ${formatTime(timeOf(start))}`,
      body: `${restaurantName} is holding your table for\u00A0${partySize}. Can't make it? Open your booking to cancel.`,
      path: `/booking/${bookingId}`,
    },
  };
}

export async function remindOfVisits(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const due = reminderWindow(now);
  if (!due) return 0;
  return ctx.db.transaction(async (tx) => {
    const messages = (await claimReminders(tx, due)).map((each) => messageOf(each, now));
    await queueMessages(tx, messages);
    return messages.length;
  });
}
