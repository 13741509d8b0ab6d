const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
/** `1,000` is 1 or 1000, depending on the locale. */
const AMBIGUOUS_GROUPING_PATTERN = /^\D*[1-9]\d{0,2},\d{3}\s*$/;

/**
 * Parses a number typed with a decimal point or a decimal comma. Returns null for anything else,
 * including digit grouping (`1,234.5`, `1 234`) and exponents.
 */
export function parseDecimal(text: string): number | null {
  const normalisedText = text.trim().replace(',', '.').replace('\u2212', '-');
  const value = Number(normalisedText);
  if (!Number.isFinite(value) || !DECIMAL_PATTERN.test(normalisedText)) return null;
  // JSON cannot represent -0.
  return value === 0 ? 0 : value;
}

/** `parseDecimal` for text from a file, where a comma can also be digit grouping. */
export function parseUngroupedDecimal(text: string): number | null {
  return AMBIGUOUS_GROUPING_PATTERN.test(text) ? null : parseDecimal(text);
}
