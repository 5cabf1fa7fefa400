import {
  buildAdventure,
  buildLibraryItem,
} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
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
  await page.getByRole('tab', {name: 'Library'}).click();
  await getButton(page, /Jörn Müller/).click();
  await getButton(page, 'Back').click();

  await app.goOffline();
  await getButton(page, 'Search everything').click();
  await page.getByRole('searchbox', {name: 'Search everything'}).fill('muller');
  await getButton(page, /Jörn Müller/).click();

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
  await page.getByRole('tab', {name: 'Library'}).click();
  await getButton(page, 'New NPC').click();
  await page
    .getByRole('textbox', {name: 'Name', exact: true})
    .fill('Mara Voss');
  await page
    .getByRole('textbox', {name: 'Description'})
    .fill('Counts who **returns**.');
  await page.getByRole('textbox', {name: 'Also known as'}).fill('Mara');
  await getButton(page, 'Link an adventure').click();
  await page.getByRole('checkbox', {name: 'Low Water'}).click();
  await getButton(page, 'Add 1').click();
  await getButton(page, 'Save').click();

  await getButton(page, /^Low Water/).click();
  await page.getByRole('link', {name: 'Mara’s'}).click();

  await expect(page.getByRole('dialog')).toContainText('Counts who returns.');
});
