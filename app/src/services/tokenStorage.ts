import * as SecureStore from 'expo-secure-store';

const key = 'session-token';
// By default the keychain throws while the phone is locked, and its items travel in backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(key, options);
export const writeToken = (token: string): Promise<void> => SecureStore.setItemAsync(key, token, options);
export const eraseToken = (): Promise<void> => SecureStore.deleteItemAsync(key, options);
