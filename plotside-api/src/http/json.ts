import { ContractError } from '@plotside/core';

/** Parses UTF-8 JSON, with or without a byte-order mark. Errors start with `sourceName`. */
export function parseJsonBytes(bytes: Uint8Array, sourceName: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const reason = (error as Error).message.replace(/\s+/g, ' ');
    const message = `${sourceName}: Not JSON in the UTF-8 encoding (${reason})`;
    throw new ContractError('malformed_request', message);
  }
}
