import {screen, waitFor} from '@testing-library/react-native';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';
import createEveryRecordType from './createEveryRecordType';
import getExportSchemaErrors from './getExportSchemaErrors';

const records = createEveryRecordType();

const renderSettings = () => renderApp({records, routes: [{name: 'Settings'}]});

describe('Settings', () => {
  it('shows the truncated anonymous ID and the version', async () => {
    await renderApp({
      routes: [{name: 'Settings'}],
      profile: {id: '7f3a91c2-0000-4000-8000-000000000000'},
    });

    expect(
      screen.getByText('Anonymous ID 7f3a91c2… · Version 1.0.0'),
    ).toBeOnTheScreen();
  });

  it('keeps the chosen appearance after a restart', async () => {
    const {restartApp, user} = await renderSettings();
    await pressButton(/Appearance/);
    await user.press(await screen.findByRole('radio', {name: 'Dark'}));
    await screen.findByRole('button', {name: /Dark/});

    await restartApp({routes: [{name: 'Settings'}]});

    expect(screen.getByRole('button', {name: /Appearance/})).toHaveTextContent(
      /Dark/,
    );
  });
});

describe('a language chosen offline', () => {
  const chooseGermanOffline = async () => {
    const app = await renderSettings();
    await app.goOffline();
    await pressButton(/Language/);
    await app.user.press(await screen.findByRole('radio', {name: 'Deutsch'}));
    return app;
  };

  it('applies immediately', async () => {
    await chooseGermanOffline();

    expect(
      await screen.findByRole('heading', {name: 'Einstellungen'}),
    ).toBeOnTheScreen();
  });

  it('reaches the profile after reconnecting', async () => {
    const {goOnline, server} = await chooseGermanOffline();
    await screen.findByText('Einstellungen');

    await goOnline();

    expect(server.session.profile.language).toBe('de');
  });
});

describe('Export JSON', () => {
  const exportJson = async ({shareFile}) => {
    await pressButton('Export JSON');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    return JSON.parse(shareFile.mock.lastCall[0].content);
  };

  it('acceptance check 9: shares a valid file with every record', async () => {
    const {deviceServices} = await renderSettings();

    const exportDocument = await exportJson(deviceServices);

    expect(getExportSchemaErrors(exportDocument)).toEqual([]);
    expect(exportDocument).toEqual({
      schemaVersion: 1,
      exportedAt: expect.any(String),
      ...records,
    });
  });

  it('shares a valid file from the cache when offline', async () => {
    const {deviceServices, goOffline} = await renderSettings();
    await goOffline();

    const exportDocument = await exportJson(deviceServices);

    expect(getExportSchemaErrors(exportDocument)).toEqual([]);
    expect(exportDocument).toMatchObject({
      note: 'partial (offline)',
      ...records,
    });
  });

  it('falls back to the cache behind a captive portal', async () => {
    const {deviceServices, server} = await renderSettings();
    server.stubRoute('GET /export', {status: 200, body: '<html>Log in</html>'});

    expect(await exportJson(deviceServices)).toMatchObject({
      note: 'partial (offline)',
    });
  });

  it('falls back to the cache after a 5xx', async () => {
    const {deviceServices, server} = await renderSettings();
    server.failNextRequest('GET /export');

    expect(await exportJson(deviceServices)).toMatchObject({
      note: 'partial (offline)',
    });
  });
});

describe('Delete all my data', () => {
  const enterConfirmation = async text => {
    const app = await renderSettings();
    await pressButton('Delete all my data');
    await enterText('Type DELETE to confirm', text);
    return app;
  };

  it('acceptance check 10: returns to First launch and leaves nothing on the server', async () => {
    const {server} = await enterConfirmation('DELETE');

    await pressButton('Delete everything');

    expect(
      await screen.findByRole('button', {name: 'Start'}),
    ).toBeOnTheScreen();
    expect(server.session).toBeUndefined();
  });

  it('stays disabled until DELETE is typed', async () => {
    await enterConfirmation('DELET');

    expect(
      screen.getByRole('button', {name: 'Delete everything'}),
    ).toBeDisabled();
  });

  it('shows an error when the server does not confirm', async () => {
    const {server} = await enterConfirmation('DELETE');
    server.stubRoute('DELETE /me', {status: 503});

    await pressButton('Delete everything');

    expect(
      await screen.findByRole('alert', {}, {timeout: 10_000}),
    ).toHaveTextContent(/did not confirm the deletion/);
  });
});

describe('feedback', () => {
  const enterFeedback = async text => {
    const app = await renderSettings();
    await pressButton('Send feedback');
    await enterText('Your message', text);
    return app;
  };

  it('acceptance check 11: sends five characters and confirms with a toast', async () => {
    const {server} = await enterFeedback('Hello');

    await pressButton('Send');

    expect(
      await screen.findByText('Feedback sent. Thank you!'),
    ).toBeOnTheScreen();
    expect(server.session.feedbackMessages).toMatchObject([
      {text: 'Hello', appVersion: '1.0.0'},
    ]);
  });

  it('acceptance check 12: disables Send when the text is empty', async () => {
    await enterFeedback('');

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it.each([
    ['only whitespace', ' \n'],
    ['2,001 characters long', 'a'.repeat(2001)],
  ])('disables Send when the text is %s', async (description, text) => {
    await enterFeedback(text);

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('keeps the text when sending fails', async () => {
    const {server} = await enterFeedback('Hello');
    server.failNextRequest('POST /feedback', {status: 429, code: 'throttled'});

    await pressButton('Send');

    await screen.findByText(/Too many requests/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello');
  });
});
