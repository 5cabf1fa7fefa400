import example from '../src/examples/en.json';
import {expect, test} from './support/fixtures';
import openScenario from './support/openScenario';
import {pressButton, selectTab} from './support/pageActions';

const fillAndSave = async (page, valuesByLabel) => {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', {name, exact: true}).fill(value);
  }
  await pressButton(page, 'Save');
};

test('an organizer writes a small LARP and fixes a finding from Checks', async ({
  page,
  app,
}) => {
  const sheet = page.getByRole('dialog');
  await app.open();

  await test.step('write the cast', async () => {
    await selectTab(page, 'Scenarios');
    await pressButton(page, 'New scenario');
    await fillAndSave(page, {Title: 'Border Feud'});
    await pressButton(page, 'New role');
    await fillAndSave(page, {Name: 'Edda'});
    await pressButton(page, 'Add to the cast');
    await pressButton(sheet, 'New role');
    await fillAndSave(page, {Name: 'Oren'});
  });

  await test.step('write a plot for both roles', async () => {
    await selectTab(page, 'Plots');
    await pressButton(page, 'New plot');
    await fillAndSave(page, {Title: 'The wedding'});
    await pressButton(page, 'Add roles');
    await sheet.getByRole('checkbox', {name: 'Edda'}).click();
    await sheet.getByRole('checkbox', {name: 'Oren'}).click();
    await pressButton(sheet, 'Add 2');
    await pressButton(page, 'Write the version for Edda');
    await fillAndSave(page, {'This player’s version': 'You arranged it.'});
    await pressButton(page, 'Back');
  });

  await test.step('write one side of a relationship', async () => {
    await selectTab(page, 'Relations');
    await pressButton(page, 'New relationship');
    await pressButton(sheet, 'Edda');
    await expect(sheet.getByText('Who does Edda know?')).toBeVisible();
    await pressButton(sheet, 'Oren');
    await fillAndSave(page, {'What Edda is told': 'Your old flame.'});
  });

  await test.step('write a schedule entry', async () => {
    await selectTab(page, 'Schedule');
    await pressButton(page, 'New entry');
    await fillAndSave(page, {Title: 'The vows', Hours: '1', Minutes: '30'});
    await expect(
      page.getByRole('button', {name: '1:30, The vows'}),
    ).toBeVisible();
  });

  await test.step('write the missing side from Checks', async () => {
    await selectTab(page, 'Roles');
    await pressButton(page, /To check/);
    await expect(page.getByText('1 thing to check')).toBeVisible();
    await pressButton(page, /Has nothing on Edda/);
    await fillAndSave(page, {'What Oren is told': 'She sent you away.'});
  });

  await expect(page.getByText('2 of 2 roles ready')).toBeVisible();
});

test.describe('the graph', () => {
  const getLabel = (page, name) =>
    page.locator('svg text', {hasText: name}).last();

  const tapLabel = async (page, name) => {
    const {x, y, width, height} = await getLabel(page, name).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
  };

  test.beforeEach(async ({page, app, t}) => {
    await app.open(example);
    await openScenario(page, t, 'Border Feud');
    await selectTab(page, 'Relations');
  });

  test('focuses on a tapped role', async ({page}) => {
    await tapLabel(page, 'Edda Thorne');

    await expect(
      page.getByRole('button', {name: /Edda Thorne.*relationships/}),
    ).toBeVisible();
  });

  test('opens the relationship to a neighbour that is filtered out', async ({
    page,
  }) => {
    await page.getByRole('checkbox', {name: 'River Clan'}).click();
    await expect(page.getByText('5 roles', {exact: true})).toBeVisible();
    await tapLabel(page, 'Edda Thorne');

    await tapLabel(page, 'Oren Crag');

    await expect(page.getByText('about Oren Crag')).toBeVisible();
  });

  test('follows a drag', async ({page}) => {
    const label = getLabel(page, 'Edda Thorne');
    const {x, y} = await label.boundingBox();

    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 70, {steps: 10});
    await page.mouse.up();

    await expect
      .poll(async () => (await label.boundingBox()).y)
      .toBeGreaterThan(y + 30);
  });
});
