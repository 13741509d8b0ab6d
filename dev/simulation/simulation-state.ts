import type { HeadlessEnvironment } from '../headless/environment.ts';
import type { HeadlessPhone } from '../headless/phone.ts';
import type { Ledger } from './ledger.ts';

export const TRIAL_IDS = ['north', 'south'];

export interface Simulation extends HeadlessEnvironment {
  phones: HeadlessPhone[];
  ledger: Ledger;
  isFaultPhase: boolean;
  /** Only the stand-in backend can be restored in virtual time. */
  canRestoreBackup: boolean;
  /** How often each event and action occurred. */
  eventCounts: Map<string, number>;
  /** Failures of concurrent activities. The run throws the first. */
  errors: unknown[];
}

/** Named alternatives, each with its relative frequency. */
export type EventTable<Handler> = Record<string, [weight: number, handler: Handler]>;

export function drawEvent<Handler>(
  { random, eventCounts }: Simulation,
  table: EventTable<Handler>,
): Handler {
  const events = Object.entries(table);
  let remainingWeight = random.drawInteger(
    1,
    events.reduce((sum, [, [weight]]) => sum + weight, 0),
  );
  const [name, [, handler]] = events.find(([, [weight]]) => (remainingWeight -= weight) <= 0)!;
  eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
  return handler;
}
