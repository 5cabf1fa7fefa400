import {screen, waitFor} from '@testing-library/react-native';
import {buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import TestServer from '../support/TestServer';

const records = {campaigns: [buildCampaign({title: 'The Salt Road'})]};

describe('the app', () => {
  it('syncs when it returns to the foreground', async () => {
    const {returnToForeground, server} = await renderApp();
    server.addRecords(records);

    await returnToForeground();

    expect(await screen.findByText('The Salt Road')).toBeOnTheScreen();
  });

  it('syncs when the network returns', async () => {
    const {goOffline, goOnline, server} = await renderApp();
    await goOffline();
    server.addRecords(records);

    await goOnline();

    expect(screen.getByText('The Salt Road')).toBeOnTheScreen();
  });

  it('retries by itself after a 5xx', async () => {
    const server = new TestServer();
    server.failNextRequest('GET /sync');

    const {store} = await renderApp({records, server});

    await waitFor(
      () => expect(store.getState().sync.isFirstSyncPending).toBe(false),
      {timeout: 10_000},
    );
  });

  it('returns to First launch after a 401', async () => {
    const {returnToForeground, server} = await renderApp({
      routes: [{name: 'Settings'}],
    });
    server.revokeSessions();

    await returnToForeground();

    expect(
      await screen.findByRole('button', {name: 'Start'}),
    ).toBeOnTheScreen();
  });
});
