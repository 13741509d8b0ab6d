import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(relativeTime);
dayjs.extend(utc);

const INTEGER_FORMAT = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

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
