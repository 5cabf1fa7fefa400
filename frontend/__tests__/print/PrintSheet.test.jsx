import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildAdventure,
  buildFaction,
  buildLibraryItem,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {runAndFlush} from '../support/systemEvents';
import {pressButton} from '../support/userActions';

const SCENARIO_PDF_ROUTE = 'GET /scenarios/:id/pdf';
const PDF_RESPONSE = {body: '%PDF'};

const scenario = buildScenario({title: 'Border Feud'});
const riverClan = buildFaction({scenarioId: scenario.id, name: 'River Clan'});
const emptyFaction = buildFaction({scenarioId: scenario.id, name: 'Hermits'});
const role = buildRole({scenarioId: scenario.id, factionId: riverClan.id});
const adventure = buildAdventure();
const handout = buildLibraryItem({type: 'handout'});

const openPrintSheet = async () => {
  await pressButton('More actions');
  await pressButton('Print');
  await screen.findByText('Create PDF');
};

const renderPrintSheet = async (
  route = {name: 'ScenarioDetail', params: {scenarioId: scenario.id}},
) => {
  const app = await renderApp({
    records: {
      scenarios: [scenario],
      factions: [riverClan, emptyFaction],
      roles: [role],
      adventures: [adventure],
      libraryItems: [handout],
    },
    routes: [route],
  });
  app.server.stubRoute(SCENARIO_PDF_ROUTE, PDF_RESPONSE);
  await openPrintSheet();
  return app;
};

const selectOption = name => userEvent.press(screen.getByRole('radio', {name}));

const enableSwitch = name =>
  runAndFlush(() =>
    fireEvent(screen.getByRole('switch', {name}), 'valueChange', true),
  );

const createPdf = async () => {
  await pressButton('Create PDF');
  await waitFor(() =>
    expect(screen.queryByText('Print')).not.toBeOnTheScreen(),
  );
};

const getQuery = (server, route = SCENARIO_PDF_ROUTE) =>
  server.getRequests(route).at(-1).query;

it('passes the PDF to the share sheet', async () => {
  const {deviceServices} = await renderPrintSheet();

  await createPdf();

  expect(deviceServices.shareFile).toHaveBeenCalledWith({
    fileName: 'Border Feud - Player sheets.pdf',
    mimeType: 'application/pdf',
    content: expect.anything(),
  });
});

it('asks for player sheets without optional fields by default', async () => {
  const {server} = await renderPrintSheet();

  await createPdf();

  expect(getQuery(server)).toEqual({
    documentType: 'playerSheets',
    doubleSided: 'false',
    language: 'en',
    paperSize: 'letter',
  });
});

it('sends the chosen options', async () => {
  const {server} = await renderPrintSheet();
  await selectOption('Name badges');
  await selectOption('River Clan');
  await enableSwitch('Faction');
  await selectOption('A4');

  await createPdf();

  expect(getQuery(server)).toMatchObject({
    documentType: 'badges',
    factionId: riverClan.id,
    includeFields: 'faction',
    paperSize: 'a4',
  });
});

it('switches secrets off again for the next print', async () => {
  await renderPrintSheet();
  await enableSwitch('Secrets');
  await createPdf();

  await openPrintSheet();

  expect(screen.getByRole('switch', {name: 'Secrets'})).not.toBeChecked();
});

it('remembers the paper size after a restart', async () => {
  const {restartApp} = await renderPrintSheet();
  await selectOption('A4');

  await restartApp({routes: [{name: 'RoleDetail', params: {roleId: role.id}}]});
  await openPrintSheet();

  expect(screen.getByRole('radio', {name: 'A4'})).toBeChecked();
});

it('prints a role through its scenario', async () => {
  const {server} = await renderPrintSheet({
    name: 'RoleDetail',
    params: {roleId: role.id},
  });

  await createPdf();

  expect(server.getRequests(SCENARIO_PDF_ROUTE)).toMatchObject([
    {id: scenario.id, query: {roleId: role.id}},
  ]);
});

it.each([
  ['AdventureDetail', {adventureId: adventure.id}, 'GET /adventures/:id/pdf'],
  ['LibraryItemDetail', {itemId: handout.id}, 'GET /library-items/:id/pdf'],
])('prints from %s', async (name, params, pdfRoute) => {
  const {server} = await renderPrintSheet({name, params});
  server.stubRoute(pdfRoute, PDF_RESPONSE);

  await createPdf();

  expect(getQuery(server, pdfRoute)).toEqual({
    language: 'en',
    paperSize: 'letter',
  });
});

it('disables Create PDF for a faction without roles', async () => {
  await renderPrintSheet();

  await selectOption('Hermits');

  expect(screen.getByRole('button', {name: 'Create PDF'})).toBeDisabled();
});

it('needs a connection', async () => {
  const {goOffline} = await renderPrintSheet();

  await goOffline();

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create PDF'})).toBeDisabled();
});

it.each([
  [500, 'server_error', /could not be created/],
  [413, 'document_too_large', /too much for one PDF/],
  [429, 'throttled', /limit for PDFs/],
])('explains a %i response', async (status, code, expectedMessage) => {
  const {server} = await renderPrintSheet();
  server.failNextRequest(SCENARIO_PDF_ROUTE, {status, code});

  await pressButton('Create PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the options for a retry after a failure', async () => {
  const {server} = await renderPrintSheet();
  server.failNextRequest(SCENARIO_PDF_ROUTE);
  await enableSwitch('Goals');
  await pressButton('Create PDF');
  await screen.findByText(/could not be created/);

  await createPdf();

  expect(getQuery(server).includeFields).toBe('goals');
});

it('shares nothing after Cancel', async () => {
  const {server, deviceServices} = await renderPrintSheet();
  let resolveResponse;
  server.stubRoute(
    SCENARIO_PDF_ROUTE,
    () =>
      new Promise(resolve => {
        resolveResponse = resolve;
      }),
  );
  await pressButton('Create PDF');

  await pressButton('Cancel');
  await runAndFlush(() => resolveResponse(PDF_RESPONSE));

  expect(await screen.findByRole('button', {name: 'Create PDF'})).toBeEnabled();
  expect(deviceServices.shareFile).not.toHaveBeenCalled();
});
