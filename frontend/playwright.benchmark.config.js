import {defineConfig} from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'benchmarks',
  testMatch: '*.benchmark.js',
  workers: 1,
  reporter: 'dot',
  timeout: 900_000,
  projects: [{name: 'benchmark'}],
});
