import {screen, waitFor} from '@testing-library/react-native';
import {buildDeviceFile} from '../support/fakeDeviceServices';
import {buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {buildSpreadsheetReport} from './importReports';

const ROUTE = 'POST /imports/spreadsheet';
const scenario = buildScenario();

const openScreen = async reportValues => {
  const app = await renderApp({
    records: {scenarios: [scenario]},
    routes: [
      {
        name: 'SpreadsheetImport',
        params: {importType: 'role', scenarioId: scenario.id},
      },
    ],
  });
  app.server.stubRoute(ROUTE, {body: buildSpreadsheetReport(reportValues)});
  app.deviceServices.pickFiles.mockResolvedValue([
    buildDeviceFile({name: 'cast.csv'}),
  ]);
  return {
    ...app,
    pressControl: async (role, name) =>
      app.user.press(await screen.findByRole(role, {name, disabled: false})),
    getSentValue: fieldName =>
      app.server.getRequests(ROUTE).at(-1).body.get(fieldName),
  };
};

const openPreview = async reportValues => {
  const app = await openScreen(reportValues);
  await app.pressControl('button', 'Choose a file');
  await screen.findByText('What will happen');
  return app;
};

describe('preview', () => {
  it('shows each column with a sample and its field', async () => {
    await openPreview();
    expect(screen.getByRole('button', {name: 'Rolle: Name'})).toHaveTextContent(
      /Edda Thorne/,
    );
  });

  it('is a dry run', async () => {
    const {getSentValue} = await openPreview();
    expect(getSentValue('dryRun')).toBe('true');
  });

  it('lists the changes by field', async () => {
    await openPreview({
      changedFields: [
        {fieldName: 'goals', recordCount: 2, sampleNames: ['Edda', 'Oren']},
      ],
    });
    expect(screen.getByText('Goals')).toBeVisible();
    expect(screen.getByText('Edda, Oren')).toBeVisible();
  });

  it('gives the number and the reason of a skipped row', async () => {
    await openPreview({
      skippedRows: [
        {rowNumber: 88, code: 'too_long', name: '', fieldName: 'secrets'},
      ],
    });
    expect(screen.getByText('Row 88')).toBeVisible();
    expect(screen.getByText('Too much text for “Secrets”.')).toBeVisible();
  });

  it('asks for the column of a required field', async () => {
    await openPreview({missingFieldNames: ['name']});
    expect(screen.getByText(/Which column holds “Name”/)).toBeVisible();
  });

  it('uploads pasted rows', async () => {
    const {user, pressControl, getSentValue} = await openScreen();
    await pressControl('button', 'Paste rows');
    await user.paste(await screen.findByLabelText('Copied rows'), 'Name\nEdda');
    await pressControl('button', 'Preview');
    await screen.findByText('What will happen');
    expect(await getSentValue('file').text()).toBe('Name\nEdda');
  });
});

describe('options', () => {
  it('maps a column to the chosen field', async () => {
    const {pressControl, getSentValue} = await openPreview();
    await pressControl('button', 'Costume: Organizer notes');
    await pressControl('radio', 'Goals');
    await waitFor(() =>
      expect(getSentValue('columnMapping')).toBe(
        '["name","goals","organizerNotes"]',
      ),
    );
  });

  it('ignores all unknown columns at once', async () => {
    const {pressControl, getSentValue} = await openPreview();
    await pressControl('button', 'Ignore unknown');
    await waitFor(() =>
      expect(getSentValue('columnMapping')).toBe('["name",null,null]'),
    );
  });

  it('filters rows by the chosen values of a column', async () => {
    const {pressControl, getSentValue} = await openPreview();
    await pressControl('button', 'All rows');
    await pressControl('radio', 'Cast');
    await pressControl('checkbox', /yes/);
    await pressControl('button', 'Keep 1 row');
    await waitFor(() =>
      expect(getSentValue('rowFilter')).toBe(
        '{"columnIndex":2,"values":["yes"]}',
      ),
    );
  });

  it('reads the chosen sheet of a workbook', async () => {
    const {pressControl, getSentValue} = await openPreview({
      sheetNames: ['Run 1', 'Run 2'],
    });
    await pressControl('button', 'Sheet: Run 1');
    await pressControl('radio', 'Run 2');
    await waitFor(() => expect(getSentValue('sheetIndex')).toBe('1'));
  });

  it('resets the mapping when the type changes', async () => {
    const {pressControl, getSentValue} = await openPreview();
    await pressControl('button', 'Ignore unknown');
    await pressControl('button', 'Import as: Roles');
    await pressControl('radio', 'NPCs');
    await waitFor(() => expect(getSentValue('entityType')).toBe('npc'));
    expect(getSentValue('columnMapping')).toBeNull();
  });
});

describe('import', () => {
  it('sends the previewed mapping without dryRun', async () => {
    const {pressControl, getSentValue} = await openPreview();
    await pressControl('button', 'Ignore unknown');
    await pressControl('button', 'Import 2 roles');
    await screen.findByText('Import finished');
    expect([getSentValue('columnMapping'), getSentValue('dryRun')]).toEqual([
      '["name",null,null]',
      null,
    ]);
  });

  it('is disabled when nothing would change', async () => {
    await openPreview({createdCount: 0, unchangedCount: 2});
    expect(
      screen.getByRole('button', {name: 'Nothing to import'}),
    ).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const {goOffline} = await openPreview();
    await goOffline();
    expect(screen.getByRole('button', {name: 'Import 2 roles'})).toBeDisabled();
  });

  it('is disabled when the preview of the changed options failed', async () => {
    const {server, pressControl} = await openPreview();
    server.failNextRequest(ROUTE);
    await pressControl('button', 'Ignore unknown');
    await screen.findByRole('alert');
    expect(screen.getByRole('button', {name: 'Import 2 roles'})).toBeDisabled();
  });

  it('can be repeated after a failure', async () => {
    const {server, pressControl} = await openPreview();
    server.failNextRequest(ROUTE);
    await pressControl('button', 'Import 2 roles');
    await screen.findByText(/The server has a problem/);
    await pressControl('button', 'Import 2 roles');
    expect(await screen.findByText('Import finished')).toBeVisible();
  });
});

describe('errors', () => {
  it('names the row limit', async () => {
    const {server, pressControl} = await openScreen();
    server.stubRoute(ROUTE, {
      status: 400,
      body: {code: 'too_many_rows', limit: 5000},
    });
    await pressControl('button', 'Choose a file');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /more than 5,000 rows/,
    );
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const {server, deviceServices, pressControl} = await openScreen();
    deviceServices.pickFiles.mockResolvedValue([
      buildDeviceFile({name: 'cast.xlsx', size: 21_000_000}),
    ]);
    await pressControl('button', 'Choose a file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 20 MB/);
    expect(server.getRequests(ROUTE)).toEqual([]);
  });

  it('retries a failed preview', async () => {
    const {server, pressControl} = await openScreen();
    server.failNextRequest(ROUTE);
    await pressControl('button', 'Choose a file');
    await pressControl('button', 'Retry');
    expect(await screen.findByText('2 roles · 1 faction')).toBeVisible();
  });
});
