import bundleServer from './bundleServer.js';

await bundleServer();
