/** A double holds 15 significant digits exactly. */
const MAX_DIGIT_COUNT = 15;

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = DigitKey | 'decimal' | 'sign' | 'backspace';

/** The text of a number after `key` is pressed on the app's keypad. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  const digitCount = text.replace(/\D/g, '').length;
  switch (key) {
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    case 'decimal':
      return text.includes('.') ? text : `${text}${digitCount === 0 ? '0' : ''}.`;
    default:
      return digitCount < MAX_DIGIT_COUNT ? text + key : text;
  }
}
