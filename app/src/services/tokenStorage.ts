import * as SecureStore from 'expo-secure-store';

const key = 'session-token';
const retiredKey = 'retired-tokens';
// By default the keychain throws while the phone is locked, and its items travel in backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(key, options);
export const writeToken = (token: string): Promise<void> => SecureStore.setItemAsync(key, token, options);
export const eraseToken = (): Promise<void> => SecureStore.deleteItemAsync(key, options);

export const readRetiredTokens = async (): Promise<string[]> =>
  JSON.parse((await SecureStore.getItemAsync(retiredKey, options)) ?? '[]') as string[];
export const writeRetiredTokens = (tokens: string[]): Promise<void> =>
  SecureStore.setItemAsync(retiredKey, JSON.stringify(tokens), options);
