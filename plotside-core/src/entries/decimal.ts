const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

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
