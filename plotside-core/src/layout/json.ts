export type JsonObject = Record<string, unknown>;

/** Returns `value` if it is a JSON object, and an empty object otherwise. */
export function coerceToObject(value: unknown): JsonObject {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? (value as JsonObject) : {};
}
