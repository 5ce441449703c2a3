/** Where the app under test finds its API. Until a stand-in is started, every request fails as if offline. */
export const network = { url: 'http://127.0.0.1', started: false };
