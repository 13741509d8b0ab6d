import 'react-native-get-random-values';
import { getRandomBytes } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';
import type { RandomSource } from '../random';

export function createNativeRandom(): RandomSource {
  // Version 7 ids ascend with time, so inserts append to the id indexes.
  return { getRandomBytes, createUuid: () => createUuidV7() };
}
