import { createNmeaDecoder } from '../nmea-decoder.ts';

export function buildSentence(payload) {
  const checksum = Buffer.from(payload, 'latin1').reduce((sum, byte) => sum ^ byte, 0);
  return `$${payload}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

export function buildGga({
  talker = 'GN',
  time = '120000.00',
  coordinates = '5230.00000,N,00115.00000,W',
  quality = 4,
  hdop = 0.8,
  age = '1.0',
} = {}) {
  return buildSentence(
    `${talker}GGA,${time},${coordinates},${quality},18,${hdop},84.2,M,46.9,M,${age},0000`,
  );
}

export function buildGst(time, errors = '0.012,0.016') {
  return buildSentence(`GNGST,${time},,,,,${errors},0.03`);
}

export function encodeText(text) {
  return Uint8Array.from(Buffer.from(text, 'latin1'));
}

export function decodeSentences(...sentences) {
  return createNmeaDecoder().decodeChunk(encodeText(sentences.join('')), 0);
}
