import example from '../src/examples/en.json';
import {expect, test} from './support/fixtures';
import openExampleAdventure from './support/openExampleAdventure';
import {pressButton} from './support/pageActions';

const SCROLL_DISTANCE = 200;
const POSITION_STORE_DELAY_MS = 1000;

const runExampleAdventure = async page => {
  await openExampleAdventure(page, example);
  await pressButton(page, 'Run');
};

const getHeadingTop = async page => {
  const {y} = await page
    .getByRole('heading', {name: 'Talk on the jetty'})
    .boundingBox();
  return Math.round(y);
};

/** Scrolls the first scene, and resolves to the new position of a heading in it. */
const scrollScene = async page => {
  await page.getByRole('heading', {name: 'Talk on the jetty'}).hover();
  const expectedTop = (await getHeadingTop(page)) - SCROLL_DISTANCE;
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await expect.poll(() => getHeadingTop(page)).toBe(expectedTop);
  return expectedTop;
};

test.beforeEach(async ({page, app}) => {
  await app.open(example);
  await runExampleAdventure(page);
});

test('offline, a linked NPC is one tap from a running scene', async ({
  page,
  app,
}) => {
  await app.goOffline();

  await pressButton(page, 'Abbot Hale');

  await expect(
    page.getByText('Drowned, and still keeping the hours.'),
  ).toBeVisible();
});

test('offline, going back from a search returns to the same scroll position', async ({
  page,
  app,
}) => {
  await app.goOffline();
  await expect(page.getByText('Offline — read only').last()).toBeVisible();
  const expectedTop = await scrollScene(page);

  await pressButton(page, 'Search everything');
  await page.getByRole('searchbox').fill('countess venn');
  await pressButton(page, /^Countess Venn/);
  await expect(page.getByText('never finishes a threat').last()).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect.poll(() => getHeadingTop(page)).toBe(expectedTop);
});

test('the scroll position survives a restart', async ({page, app}) => {
  const expectedTop = await scrollScene(page);
  await page.waitForTimeout(POSITION_STORE_DELAY_MS);

  await app.restart();
  await runExampleAdventure(page);

  await expect.poll(() => getHeadingTop(page)).toBe(expectedTop);
});

test('a swipe to the left shows the next scene', async ({page}) => {
  const heading = page.getByRole('heading', {name: 'The ferry at dusk'});

  await heading.dragTo(heading, {
    sourcePosition: {x: 320, y: 15},
    targetPosition: {x: 60, y: 15},
    steps: 10,
  });

  await expect(page.getByText('Scene 2 of 4')).toBeVisible();
});
