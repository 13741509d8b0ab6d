/** The standard allows 82 characters, but real receivers send several times that. */
const MAX_SENTENCE_LENGTH = 512;

const START_BYTE = 0x24;
const CHECKSUM_SEPARATOR_BYTE = 0x2a;
const MIN_PRINTABLE_BYTE = 0x20;
const MAX_PRINTABLE_BYTE = 0x7e;
/** `*` and two hexadecimal digits. */
const CHECKSUM_SUFFIX_LENGTH = 3;

export interface NmeaFramer {
  /** Returns the sentences with a valid checksum that `bytes` completes, from `$` to `*hh`. */
  extractSentences(bytes: Uint8Array): string[];
}

/** Computes the two hexadecimal digits for `payload`, the text between `$` and `*`. */
export function computeNmeaChecksum(payload: string): string {
  let checksum = 0;
  for (let index = 0; index < payload.length; index++) checksum ^= payload.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

function hasValidChecksum(sentence: string): boolean {
  const payload = sentence.slice(1, -CHECKSUM_SUFFIX_LENGTH);
  return computeNmeaChecksum(payload) === sentence.slice(-2).toUpperCase();
}

/** Every `$` starts a sentence and every non-printable byte aborts one, so binary is skipped. */
export function createNmeaFramer(): NmeaFramer {
  let buffer: number[] | null = null;

  return {
    extractSentences(bytes) {
      const sentences: string[] = [];
      for (const byte of bytes) {
        if (byte === START_BYTE) buffer = [];
        if (!buffer) continue;
        const length = buffer.push(byte);
        if (
          byte < MIN_PRINTABLE_BYTE ||
          byte > MAX_PRINTABLE_BYTE ||
          length > MAX_SENTENCE_LENGTH
        ) {
          buffer = null;
        } else if (buffer.at(-CHECKSUM_SUFFIX_LENGTH) === CHECKSUM_SEPARATOR_BYTE) {
          const sentence = String.fromCharCode(...buffer);
          if (hasValidChecksum(sentence)) sentences.push(sentence);
          buffer = null;
        }
      }
      return sentences;
    },
  };
}
