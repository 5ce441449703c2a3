import AsyncStorage from '@react-native-async-storage/async-storage';

const key = 'session-token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(key);
export const writeToken = (token: string): Promise<void> => AsyncStorage.setItem(key, token);
export const eraseToken = (): Promise<void> => AsyncStorage.removeItem(key);
