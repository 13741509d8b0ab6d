import { formatCount } from '@plotside/core';
import dayjs from 'dayjs';

const BYTE_UNITS = ['kB', 'MB', 'GB'];

/** Formats `byteCount` in decimal units, with one decimal below 10. */
export function formatBytes(byteCount: number): string {
  const exponent = Math.min(Math.max(Math.floor(Math.log10(byteCount) / 3), 1), BYTE_UNITS.length);
  const value = byteCount / 1000 ** exponent;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[exponent - 1]}`;
}

/** Formats a timestamp or a `YYYY-MM-DD` day as a local calendar date. */
export function formatDate(time: string | number): string {
  return dayjs(time).format('D MMM YYYY');
}

export function formatDateTime(time: string | number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}

/** Formats `seconds` in the largest unit of which it holds at least one and a half. */
export function formatDuration(seconds: number): string {
  if (seconds < 90) return `${Math.round(seconds)} s`;
  if (seconds < 90 * 60) return `${Math.round(seconds / 60)} min`;
  const hours = seconds / 3600;
  return hours < 36 ? `${Math.round(hours)} h` : formatCount(Math.round(hours / 24), 'day', 'days');
}
