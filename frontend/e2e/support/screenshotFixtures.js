import path from 'node:path';
import {test as appTest} from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

// Playwright cannot fast-forward the animations that JavaScript drives.
const ANIMATION_DURATION_MS = 500;

export const test = appTest.extend({
  /** The example export document in the project's language. */
  example: ({language}, provide) =>
    provide(require(`../../src/examples/${language}.json`)),

  defaultRecords: ({example}, provide) => provide(example),

  /** `capture(name)` writes build/screenshots/PROJECT/NAME.png. */
  capture: ({page}, provide, {project}) =>
    provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    }),
});

export {expect} from './fixtures';
