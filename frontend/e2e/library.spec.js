import {
  buildAdventure,
  buildLibraryItem,
} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import {getButton, pressButton, selectTab} from './support/pageActions';

const getVisibleText = (page, text) =>
  page.getByText(text).filter({visible: true});

test('acceptance check 8: an NPC reopens from search offline, read only', async ({
  page,
  app,
}) => {
  await app.open({
    libraryItems: [
      buildLibraryItem({
        type: 'npc',
        title: 'Jörn Müller',
        body: 'Has not slept in nine days.',
      }),
    ],
  });
  await selectTab(page, 'Library');
  await pressButton(page, /Jörn Müller/);
  await pressButton(page, 'Back');

  await app.goOffline();
  await pressButton(page, 'Search everything');
  await page.getByRole('searchbox', {name: 'Search everything'}).fill('muller');
  await pressButton(page, /Jörn Müller/);

  await expect(page.getByRole('heading', {name: 'Jörn Müller'})).toBeVisible();
  await expect(
    getVisibleText(page, 'Has not slept in nine days.'),
  ).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeDisabled();
  await expect(getVisibleText(page, 'Offline — read only')).toBeVisible();
});

test('a new NPC that is linked to an adventure becomes tappable in its text', async ({
  page,
  app,
}) => {
  await app.open({
    adventures: [
      buildAdventure({title: 'Low Water', summary: 'Take Mara’s ferry.'}),
    ],
  });
  await selectTab(page, 'Library');
  await pressButton(page, 'New NPC');
  await page
    .getByRole('textbox', {name: 'Name', exact: true})
    .fill('Mara Voss');
  await page
    .getByRole('textbox', {name: 'Description'})
    .fill('Counts who **returns**.');
  await page.getByRole('textbox', {name: 'Also known as'}).fill('Mara');
  await pressButton(page, 'Link an adventure');
  await page.getByRole('checkbox', {name: 'Low Water'}).click();
  await pressButton(page, 'Add 1');
  await pressButton(page, 'Save');

  await pressButton(page, /^Low Water/);
  await page.getByRole('link', {name: 'Mara’s'}).click();

  await expect(page.getByRole('dialog')).toContainText('Counts who returns.');
});

test('search finds the last word of a 50,000-character text after a save', async ({
  page,
  app,
}) => {
  const paragraph = `${'Somewhere a bell tolls. '.repeat(20)}\n\n`;
  const body = 'eel'.padStart(50_000, paragraph);
  await app.open({
    libraryItems: [buildLibraryItem({type: 'npc', title: 'Mara Voss'})],
  });
  await selectTab(page, 'Library');
  await pressButton(page, /Mara Voss/);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: 'Description'}).fill(body);
  await pressButton(page, 'Save');

  await pressButton(page, 'Search everything');
  await page.getByRole('searchbox').fill('eel');

  await expect(getButton(page, /Mara Voss/)).toContainText('eel');
});
