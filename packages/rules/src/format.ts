import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDays, type Day, type Time } from './time';

/** Indian digit grouping: 1,00,000. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** The one price formatter: ₹1,00,000, or ₹19.99 when there are paise. */
export function formatPaise(paise: number): string {
  const amount = Math.abs(paise);
  const fraction = amount % 100 === 0 ? '' : `.${String(amount % 100).padStart(2, '0')}`;
  return `${paise < 0 ? '−' : ''}₹${formatCount(Math.floor(amount / 100))}${fraction}`;
}

export function formatRupees(rupees: number): string {
  return formatPaise(Math.round(rupees * 100));
}

/** 8:30 pm */
export function formatTime(time: Time): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Fri, 12 Mar", or any other date-fns pattern. The device's zone plays no part. */
export function formatDay(day: Day, pattern: string = 'EEE, d MMM'): string {
  return format(parseISO(day), pattern);
}

const A_SUNDAY = '2023-01-01';

export function formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE' = 'EEEE'): string {
  return formatDay(addDays(A_SUNDAY, weekday), pattern);
}

export function formatDistance(metres: number): string {
  if (metres < 999.5) return `${Math.round(metres)} m`;
  const km = metres / 1000;
  return `${km < 9.95 ? km.toFixed(1) : formatCount(Math.round(km))} km`;
}
