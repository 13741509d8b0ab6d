import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(relativeTime);
dayjs.extend(utc);

/** In UTC, since a page without scripts cannot know the reader's time zone. */
export function formatTime(time: Date | string): string {
  return dayjs.utc(time).format('D MMM YYYY, HH:mm [UTC]');
}

export function formatDate(time: Date | string): string {
  return dayjs.utc(time).format('D MMM YYYY');
}

export function formatAge(time: Date | string): string {
  return `${dayjs(time).fromNow(true)} ago`;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
