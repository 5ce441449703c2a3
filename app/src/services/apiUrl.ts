import Constants from 'expo-constants';

const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};

/** In development the API runs on the computer that serves the bundle. */
export const apiUrl: string = extra?.apiUrl ?? `http://${hostUri.split(':')[0]}:${extra?.apiPort}`;
