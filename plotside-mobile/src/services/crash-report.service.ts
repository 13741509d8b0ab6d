import type { CrashReporter } from '../adapters/crash-reporter';

const ERROR_CODE_PATTERN = /^[A-Za-z_-]{1,40}$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;
const MAX_CAUSE_DEPTH = 3;

function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const code = 'code' in error ? String(error.code) : '';
  const description = ERROR_CODE_PATTERN.test(code) ? `${error.name} ${code}` : error.name;
  if (!error.cause || depth === MAX_CAUSE_DEPTH) return description;
  return `${description}, caused by ${describeError(error.cause, depth + 1)}`;
}

/**
 * Keeps an error's class, code and stack frames. Its message and other properties are dropped,
 * because query parameters and request bodies in them hold entry content.
 */
export function redactError(error: unknown): Error {
  const redactedError = new Error(describeError(error));
  if (error instanceof Error) {
    const lines = (error.stack ?? '').replace(error.message, '').split('\n');
    const frames = lines.filter((line) => STACK_FRAME_PATTERN.test(line));
    redactedError.stack = [String(redactedError), ...frames].join('\n');
  }
  return redactedError;
}

export function createErrorReporter(crashReporter: CrashReporter): (error: unknown) => void {
  return (error) => crashReporter.recordError(redactError(error));
}
