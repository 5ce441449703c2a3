import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';
import { everyLook, type Look } from './looks';

export default defineConfig<{ look: Look }>({
  ...usual,
  testDir: '.',
  testMatch: 'tour.spec.ts',
  globalSetup: '../support/seedOnce.ts',
  outputDir: '../../test-results/tour',
  projects: Object.entries(everyLook).map(([name, look]) => ({ name, use: { look } })),
});
