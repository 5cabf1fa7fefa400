import {screen} from '@testing-library/react-native';
import {buildDeviceFile} from '../support/fakeDeviceServices';
import {buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {pressButton} from '../support/userActions';

const exportText = JSON.stringify({
  schemaVersion: 1,
  scenarios: [buildScenario(), buildScenario()],
});

const chooseFile = async fileValues => {
  const app = await renderApp({routes: [{name: 'JsonImport'}]});
  app.deviceServices.pickFiles.mockResolvedValue([
    buildDeviceFile({name: 'export.json', ...fileValues}),
  ]);
  await pressButton('Choose a file');
  return app;
};

describe('importing an export', () => {
  it('shows what the file holds before it sends anything', async () => {
    const {server} = await chooseFile({text: exportText});

    expect(await screen.findByText('2 entries')).toBeOnTheScreen();
    expect(server.getRequests('POST /import')).toEqual([]);
  });

  it('shows progress while the server imports', async () => {
    const {server} = await chooseFile({text: exportText});
    server.pauseNextRequest('POST /import');

    await pressButton('Import 2 entries');

    expect(
      await screen.findByRole('progressbar', {name: 'Sending the file…'}),
    ).toBeOnTheScreen();
  });

  it('shows the counts of the result', async () => {
    const {server} = await chooseFile({text: exportText});
    server.stubRoute('POST /import', {
      body: {createdCount: 1200, updatedCount: 0, skippedCount: 0},
    });

    await pressButton('Import 2 entries');

    expect(await screen.findByText('1,200')).toBeOnTheScreen();
  });

  it('says so when the server rejects a record', async () => {
    const {server} = await chooseFile({text: exportText});
    server.failNextRequest('POST /import', {
      status: 400,
      code: 'validation_error',
    });

    await pressButton('Import 2 entries');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /entries that are not valid/,
    );
  });

  it.each([
    ['a truncated file', {text: exportText.slice(0, 80)}, /cut off or damaged/],
    ["another app's JSON", {text: '{"notes":[]}'}, /not a Plotlantern export/],
    [
      'a newer schemaVersion',
      {text: '{"schemaVersion":2,"roles":[]}'},
      /newer version/,
    ],
    [
      'an export without records',
      {text: '{"schemaVersion":1,"roles":[]}'},
      /is empty/,
    ],
    ['a file above the size limit', {size: 70_000_000}, /larger than 64 MB/],
  ])(
    'names the cause for %s',
    async (description, fileValues, expectedMessage) => {
      await chooseFile(fileValues);

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
    },
  );
});
