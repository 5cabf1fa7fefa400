import {screen, waitFor} from '@testing-library/react-native';
import {storage} from '../../src/services/cache/deviceStorage';
import {loadUnsavedForm} from '../../src/services/cache/unsavedFormStorage';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';
import renderEditor, {campaign, routes} from './renderEditor';

const waitUntilEditorCloses = () =>
  waitFor(() =>
    expect(screen.queryByLabelText('Description')).not.toBeOnTheScreen(),
  );

describe('the app killed mid-edit', () => {
  it('restores the unsaved text', async () => {
    const {restartApp} = await renderEditor();

    await restartApp({routes});

    expect(
      await screen.findByText('Your unsaved text is back.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
  });

  it('restores the text of a record that was never saved', async () => {
    const newRecordRoutes = [{name: 'CampaignEditor'}];
    const {restartApp} = await renderApp({routes: newRecordRoutes});
    await enterText('Title', 'Ashes');

    await restartApp({routes: newRecordRoutes});

    expect(await screen.findByDisplayValue('Ashes')).toBeOnTheScreen();
  });

  it('has stored the text as soon as the app is in the background', async () => {
    const {moveToBackground} = await renderEditor();

    await moveToBackground();

    const {changes} = await loadUnsavedForm(`campaigns:${campaign.id}`);
    expect(changes).toEqual({description: 'Mine'});
  });

  it('does not let restored text overwrite a newer edit silently', async () => {
    const {restartApp, server} = await renderEditor();
    server.updateRecord(campaign.id, {description: 'Theirs'});
    await restartApp();
    await restartApp({routes});

    await pressButton('Save');

    expect(
      await screen.findByText('Changed elsewhere — reload?'),
    ).toBeOnTheScreen();
  });

  it('restores nothing after a save', async () => {
    const {restartApp} = await renderEditor();
    await pressButton('Save');
    await waitUntilEditorCloses();

    await restartApp({routes});

    expect(
      screen.queryByText('Your unsaved text is back.'),
    ).not.toBeOnTheScreen();
  });
});

describe('the connection lost mid-edit', () => {
  it('disables Save and keeps the text', async () => {
    const {goOffline} = await renderEditor();

    await goOffline();

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
  });

  it('saves the text of a failed save after reconnecting', async () => {
    const {goOnline, server} = await renderEditor();
    server.isReachable = false;
    await pressButton('Save');
    await screen.findByText('Offline — read only');

    await goOnline();
    await pressButton('Save');

    await waitUntilEditorCloses();
    expect(server.getRecords('campaigns')).toMatchObject([
      {description: 'Mine'},
    ]);
  });
});

describe('an editor closed during its save', () => {
  const closeDuringSave = async () => {
    const app = await renderEditor();
    const resumeRequest = app.server.pauseNextRequest('PUT /campaigns/:id');
    await pressButton('Save');
    await app.pressBackButton();
    return {...app, resumeRequest};
  };

  it('leaves no unsaved text after the save', async () => {
    const {resumeRequest} = await closeDuringSave();

    resumeRequest();

    await screen.findByText('Saved');
    expect(await loadUnsavedForm(`campaigns:${campaign.id}`)).toBeNull();
  });

  it('reports a conflict in a toast', async () => {
    const {resumeRequest, server} = await closeDuringSave();
    server.updateRecord(campaign.id, {description: 'Theirs'});

    resumeRequest();

    expect(
      await screen.findByText(/was changed on another device/),
    ).toBeOnTheScreen();
  });
});

describe('device storage full', () => {
  it('warns that unsaved text cannot be kept', async () => {
    await renderEditor();
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await enterText('Description', 'Mine, longer');

    expect(
      await screen.findByText(/unsaved text cannot be kept/),
    ).toBeOnTheScreen();
  });
});

describe('the Android back button in an editor', () => {
  it('closes an editor without changes', async () => {
    const {pressBackButton} = await renderApp({
      records: {campaigns: [campaign]},
      routes,
    });

    await pressBackButton();

    expect(screen.queryByLabelText('Description')).not.toBeOnTheScreen();
  });

  it('closes only the discard question when pressed again', async () => {
    const {pressBackButton} = await renderEditor();
    await pressBackButton();
    await screen.findByText('Discard your changes?');

    await pressBackButton();

    await waitFor(() =>
      expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen(),
    );
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
  });

  it.each([
    ['Discard', 'Original'],
    [/Keep for later/, 'Mine'],
  ])(
    'followed by %s reopens with the text "%s"',
    async (buttonName, expectedText) => {
      const {pressBackButton, restartApp} = await renderEditor();
      await pressBackButton();
      await pressButton(buttonName);
      await waitUntilEditorCloses();

      await restartApp({routes});

      expect(screen.getByLabelText('Description')).toHaveDisplayValue(
        expectedText,
      );
    },
  );
});
