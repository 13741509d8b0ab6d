import dayjs from 'dayjs';
import type { Observation, ObservationsByPlot } from '../entries/index.ts';

/** A round that holds a value at least this many calendar days old may be over. */
const OLD_VALUE_AGE_DAYS = 2;

/** The values of one trait in one trial that count as current. */
export interface Round {
  /** The first local calendar day. Null counts from the beginning. */
  startDay: string | null;
  /** The last day on which a recorder chose `startDay` or chose to keep it. */
  confirmedDay: string | null;
}

export const FIRST_ROUND: Round = { startDay: null, confirmedDay: null };

/** The local calendar day of a timestamp or of milliseconds since the epoch, as `YYYY-MM-DD`. */
export function getCalendarDay(time: number | string): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** The timestamp of local midnight on `startDay`. For null, a string that precedes every one. */
export function getRoundStartAt(startDay: string | null): string {
  return startDay === null ? '' : dayjs(startDay).toISOString();
}

export function selectRoundObservations(
  observations: readonly Observation[],
  roundStartAt: string,
): Observation[] {
  return observations.filter((observation) => observation.recordedAt >= roundStartAt);
}

/** Whether to ask the recorder to continue `round` or start a new one, which happens once a day. */
export function isRoundQuestionDue(
  round: Round,
  observationsByPlot: ObservationsByPlot,
  nowMs: number,
): boolean {
  if (round.confirmedDay === getCalendarDay(nowMs)) return false;
  const roundStartAt = getRoundStartAt(round.startDay);
  const recentStartAt = dayjs(nowMs)
    .subtract(OLD_VALUE_AGE_DAYS - 1, 'day')
    .startOf('day')
    .toISOString();
  const isOld = ({ recordedAt }: Observation): boolean =>
    recordedAt >= roundStartAt && recordedAt < recentStartAt;
  for (const observations of observationsByPlot.values()) {
    if (observations.some(isOld)) return true;
  }
  return false;
}
