import kebabCase from 'lodash/kebabCase';
import {expect, test} from '../support/screenshotFixtures';

const PDF_URL_PATTERN = /\/pdf\?/;

const pressButton = (page, name) =>
  page.getByRole('button', {name}).last().click();

const openPrintSheet = async (page, t, recordTitle) => {
  await pressButton(page, recordTitle);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page.getByRole('dialog'), t('common.print'));
  await expect(
    page.getByRole('button', {name: t('print.create')}),
  ).toBeVisible();
};

test('Print sheet of a scenario and a role', async ({
  page,
  app,
  t,
  example,
  capture,
}) => {
  await app.open();
  await page.getByRole('tab', {name: t('home.tabs.scenarios')}).click();
  await openPrintSheet(page, t, example.scenarios[0].title);
  for (const documentType of [
    'organizerSheets',
    'castList',
    'badges',
    'playerSheets',
  ]) {
    await page
      .getByRole('radio', {name: t(`print.documents.${documentType}.name`)})
      .click();
    await capture(`print-${kebabCase(documentType)}`);
  }

  await page.getByRole('switch', {name: t('print.fields.goals')}).check();
  await page.getByRole('checkbox', {name: t('print.doubleSided')}).click();
  await capture('print-options');

  const pendingRoute = new Promise(resolve =>
    page.route(PDF_URL_PATTERN, resolve),
  );
  await pressButton(page, t('print.create'));
  await capture('print-progress');
  await (await pendingRoute).abort();
  await expect(page.getByText(t('print.errors.unknown'))).toBeVisible();
  await capture('print-failed');

  await pressButton(page, t('common.closeSheet'));
  await openPrintSheet(page, t, example.roles[0].name);
  await capture('print-role');
  await app.goOffline();
  await expect(page.getByText(t('common.needsConnection'))).toBeVisible();
  await capture('print-offline');
});

test('Print sheet of an adventure, a handout and an empty scenario', async ({
  page,
  app,
  t,
  example,
  capture,
}) => {
  const {adventures, campaigns, scenarios, libraryItems} = example;
  const handout = libraryItems.find(({type}) => type === 'handout');
  const captureSheet = async (tabKeys, recordTitle, screenshotName) => {
    for (const tabKey of tabKeys) {
      await page.getByRole('tab', {name: t(tabKey)}).click();
    }
    await openPrintSheet(page, t, recordTitle);
    await capture(screenshotName);
    await pressButton(page, t('common.closeSheet'));
    await page
      .getByRole('button', {name: t('common.back'), exact: true})
      .click();
  };
  await app.open({adventures, campaigns, scenarios, libraryItems: [handout]});

  await captureSheet(
    ['home.tabs.adventures'],
    adventures[0].title,
    'print-booklet',
  );
  await captureSheet(
    ['home.tabs.scenarios'],
    scenarios[0].title,
    'print-no-roles',
  );
  await captureSheet(
    ['home.tabs.libraryItems', 'library.tabs.handout'],
    handout.title,
    'print-handout',
  );
});
