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

export const formatTimer = (seconds: number) =>
  seconds % DAY_SECONDS
    ? formatWait(seconds)
    : formatDuration({ days: seconds / DAY_SECONDS });

export const secondsUntil = (time: number) =>
  Math.max(0, Math.ceil((time - Date.now()) / 1000));
