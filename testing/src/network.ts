import { runInThisContext } from 'node:vm';

/** Node's own fetch, which Expo's Jest preset hides behind a native one that cannot run. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');

/** Takes `(url, protocols, { headers })`, as React Native's does. */
export { default as NodeWebSocket } from 'ws';
