import {screen, waitFor} from '@testing-library/react-native';
import {getImportedId} from '../../src/utilities/exportDocument';
import renderEditor, {campaign} from '../editor/renderEditor';
import {pressButton} from '../support/userActions';

/** Ends on First launch: the server revokes the session while text is unsaved. */
const loseSessionMidEdit = async () => {
  const app = await renderEditor();
  app.server.revokeSessions();
  await pressButton('Save');
  return app;
};

const stubImport = server =>
  server.stubRoute('POST /import', ({body}) => {
    const profileId = server.session.profile.id;
    server.addRecords({
      campaigns: body.campaigns.map(record => ({
        ...record,
        id: getImportedId(profileId, record.id),
      })),
    });
    return {body: {createdCount: 1, updatedCount: 0, skippedCount: 0}};
  });

const restoreBackup = async () => {
  const app = await loseSessionMidEdit();
  stubImport(app.server);
  await pressButton('Restore');
  await screen.findByText('1 entry restored');
  return app;
};

describe('the backup file on First launch', () => {
  it('is restored into a new profile', async () => {
    await restoreBackup();

    expect(await screen.findByText('The Salt Road')).toBeOnTheScreen();
  });

  it('brings back the text that was unsaved when the session ended', async () => {
    const {restartApp, server} = await restoreBackup();
    const [{id: campaignId}] = server.getRecords('campaigns');

    await restartApp({
      routes: [{name: 'CampaignEditor', params: {campaignId}}],
    });

    expect(await screen.findByDisplayValue('Mine')).toBeOnTheScreen();
  });

  it('is removed after the restore', async () => {
    const {deviceServices} = await restoreBackup();

    expect(await deviceServices.backupFiles.list()).toEqual([]);
  });

  it('is offered in Settings after a failed restore', async () => {
    const {server} = await loseSessionMidEdit();
    server.failNextRequest('POST /import');
    await pressButton('Restore');

    await pressButton('Settings');

    expect(await screen.findByRole('button', {name: 'Restore'})).toBeEnabled();
  });

  it('can be shared', async () => {
    const {deviceServices} = await loseSessionMidEdit();

    await pressButton('Share');

    const [{content}] = deviceServices.shareFile.mock.lastCall;
    expect(JSON.parse(content).campaigns).toEqual([campaign]);
  });

  it('is discarded after confirmation', async () => {
    const {deviceServices} = await loseSessionMidEdit();
    await pressButton('Discard backup');

    await pressButton('Discard for good');

    await waitFor(() =>
      expect(screen.queryByText('Restore')).not.toBeOnTheScreen(),
    );
    expect(await deviceServices.backupFiles.list()).toEqual([]);
  });
});
