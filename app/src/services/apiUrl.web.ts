import Constants from 'expo-constants';

/** The API serves the built app. Only the development bundler has a port of its own. */
export const apiUrl: string = __DEV__
  ? `http://${location.hostname}:${Constants.expoConfig?.extra?.apiPort}`
  : location.origin;
