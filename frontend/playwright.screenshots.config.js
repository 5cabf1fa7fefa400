import {defineConfig} from '@playwright/test';
import testConfig from './playwright.config';

const SMALL_PHONE = {
  viewport: {width: 320, height: 640},
  safeAreaInsets: {top: 24, bottom: 16},
};
const TABLET = {
  viewport: {width: 820, height: 1180},
  safeAreaInsets: {top: 24, bottom: 20},
  deviceScaleFactor: 1,
};

export default defineConfig({
  ...testConfig,
  testMatch: '*.screenshots.js',
  use: {...testConfig.use, deviceScaleFactor: 2},
  projects: [
    {name: 'dark'},
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'german', use: {...SMALL_PHONE, locale: 'de-DE'}},
    {name: 'spanish', use: {...SMALL_PHONE, locale: 'es-ES'}},
    {name: 'tablet', use: TABLET},
  ],
});
