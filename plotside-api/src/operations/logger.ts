import type { LoggerService } from '@nestjs/common';
import pg from 'pg';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import { unwrapQueryError } from '../database/database-errors.ts';

/** Keeps what locates a fault. PostgreSQL's messages and details can quote entry content. */
export function serialiseError(error: unknown): Record<string, unknown> {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = cause;
    return { type: 'DatabaseError', code, routine, table, column, constraint };
  }
  if (!(cause instanceof Error)) return { type: typeof cause };
  const { name, code, stack }: NodeJS.ErrnoException = cause;
  return { type: name, code, stack };
}

/** Writes one JSON object per line to standard output. */
export function createLogger(level: string): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serialiseError },
    },
    destination({ sync: false }),
  );
}

/** Adapts `logger` for Nest, whose start-up messages are logged at the debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(String(message)),
    warn: (message: unknown) => logger.warn(String(message)),
    error: (error: unknown) =>
      typeof error === 'string' ? logger.error(error) : logger.error({ err: error }, 'task failed'),
  };
}
