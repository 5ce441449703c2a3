import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`: a browser offers that only over HTTPS, and a phone reaches the demo over plain HTTP. */
export const randomId = (): string => getRandomValues(new Uint32Array(4)).join('-');
