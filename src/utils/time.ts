import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { isSameYear } from 'date-fns/isSameYear';

export const formatClock = (date: number, uses24HourClock: boolean) =>
  format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');

export function formatListTime(
  date: number,
  today: number,
  uses24HourClock: boolean,
) {
  const daysAgo = differenceInCalendarDays(today, date);
  if (daysAgo < 1) return formatClock(date, uses24HourClock);
  if (daysAgo < 7) return format(date, 'EEE');
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

export const formatDay = (date: number, today: number) =>
  format(date, isSameYear(date, today) ? 'EEEE d MMMM' : 'd MMMM yyyy');

/** To the second under an hour, and rounded up to the minute from there. */
export function formatWait(seconds: number) {
  const total = seconds < 3600 ? seconds : Math.ceil(seconds / 60) * 60;
  return formatDuration({
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  });
}

const DAY_SECONDS = 86_400;

export function formatTimer(seconds: number) {
  if (seconds % DAY_SECONDS) return formatWait(seconds);
  const days = seconds / DAY_SECONDS;
  return formatDuration(days % 7 ? { days } : { weeks: days / 7 });
}

export const secondsUntil = (time: number) =>
  Math.max(0, Math.ceil((time - Date.now()) / 1000));

const SPANS = [
  { unit: 'week', size: 7 * DAY_SECONDS },
  { unit: 'day', size: DAY_SECONDS },
  { unit: 'hour', size: 3600 },
  { unit: 'minute', size: 60 },
] as const;

/** In its largest unit, rounded down. */
export function toSpan(seconds: number) {
  const { unit, size } =
    SPANS.find(span => span.size <= seconds) ??
    ({ unit: 'second', size: 1 } as const);
  return { unit, size, count: Math.floor(seconds / size) };
}

export function roundToSpan(seconds: number) {
  const { size, count } = toSpan(seconds);
  return size * count;
}

/** Such as 0:07 or 12:30. */
export const formatPlayTime = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds) % 60).padStart(2, '0')}`;

export const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));
