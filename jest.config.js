const typescript = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }] },
};
const server = { ...typescript, globalSetup: '<rootDir>/scripts/bundleServer.js' };

export default {
  testTimeout: 120_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...typescript, displayName: 'domain', roots: ['<rootDir>/domain'], testRegex: '\\.test\\.ts$' },
    {
      ...server,
      displayName: 'server',
      roots: ['<rootDir>/server', '<rootDir>/testing'],
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['<rootDir>/server/test/samples/'],
    },
    { ...server, displayName: 'samples', roots: ['<rootDir>/server'], testRegex: 'test/samples/.+\\.test\\.ts$' },
  ],
};
