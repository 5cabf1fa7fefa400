import {test as baseTest, expect} from '@playwright/test';
import {createInstance} from 'i18next';
import de from '../../src/i18n/de';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';
import ApiClient from './ApiClient';
import AppDriver from './AppDriver';
import {API_URL} from './servers';

const TRANSLATIONS = {de, en, es};

const IGNORED_ERROR_PREFIXES = [
  // Chromium logs this for every failed request, including those that the app handles.
  'Failed to load resource',
  // react-native-web logs this when react-native-modal subscribes to Android's back button.
  'BackHandler is not supported on web',
];

export const test = baseTest.extend({
  safeAreaInsets: [{top: 47, bottom: 34}, {option: true}],
  defaultRecords: [null, {option: true}],

  language: ({locale}, provide) => provide(new Intl.Locale(locale).language),

  /** Translates a key into the language of the test's `locale`. */
  t: async ({language}, provide) =>
    provide(
      await createInstance().init({
        lng: language,
        resources: {[language]: {translation: TRANSLATIONS[language]}},
        interpolation: {escapeValue: false},
      }),
    ),

  /** A client for a new, empty profile. */
  api: async ({language}, provide) =>
    provide(await ApiClient.createProfile(API_URL, language)),

  app: ({page, api, defaultRecords}, provide) =>
    provide(new AppDriver({page, api, defaultRecords})),

  /** Adds a phone's safe area, and fails the test on a console error or an uncaught exception. */
  page: async ({page, safeAreaInsets}, provide) => {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    // The first listener enables interception asynchronously, which races with a click.
    page.on('filechooser', () => {});

    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !IGNORED_ERROR_PREFIXES.some(prefix =>
          message.text().startsWith(prefix),
        )
      ) {
        errors.push(message.text());
      }
    });

    await provide(page);

    await page.unrouteAll({behavior: 'ignoreErrors'});
    expect(errors).toEqual([]);
  },
});

export {expect};
