import AsyncStorage from '@react-native-async-storage/async-storage';

const key = 'session-token';
const retiredKey = 'retired-tokens';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(key);
export const writeToken = (token: string): Promise<void> => AsyncStorage.setItem(key, token);
export const eraseToken = (): Promise<void> => AsyncStorage.removeItem(key);

// These go with the tab: on a shared computer, a token that still works must not wait for the next person.
export const readRetiredTokens = async (): Promise<string[]> =>
  JSON.parse(sessionStorage.getItem(retiredKey) ?? '[]') as string[];
export const writeRetiredTokens = async (tokens: string[]): Promise<void> =>
  sessionStorage.setItem(retiredKey, JSON.stringify(tokens));
