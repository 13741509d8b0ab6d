import { ContractError, quoteValue } from './errors.ts';

/** Returns the sequence number in `cursor`; 0, the beginning, if it is absent or empty. */
export function parseCursor(field: string, cursor = ''): number {
  if (/^\d{0,15}$/.test(cursor)) return Number(cursor);
  const message = `${field}: Not a cursor from this server (value: ${quoteValue(cursor)})`;
  throw new ContractError('invalid_input', message);
}
