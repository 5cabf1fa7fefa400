import {screen} from '@testing-library/react-native';
import {buildRole} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import TestServer from '../support/TestServer';
import {pressButton} from '../support/userActions';

const entry = {
  id: buildRole().id,
  entityType: 'roles',
  title: 'Edda',
  deletedAt: '2025-01-01T12:00:00.000Z',
};

const stubTrashEntries = (server, results) =>
  server.stubRoute('GET /trash', {body: {results, next: null}});

const createServer = () => {
  const server = new TestServer();
  stubTrashEntries(server, [entry]);
  server.stubRoute('POST /trash/:id/restore', {status: 204});
  server.stubRoute('DELETE /trash', {status: 204});
  return server;
};

const renderTrash = (server = createServer()) =>
  renderApp({server, routes: [{name: 'Trash'}]});

describe('Recently deleted', () => {
  it('restores an entry', async () => {
    const {server} = await renderTrash();

    await pressButton('Restore Edda');

    await screen.findByText('Restored');
    expect(server.getRequests('POST /trash/:id/restore')).toMatchObject([
      {id: entry.id},
    ]);
  });

  it('purges nothing before the confirmation', async () => {
    const {server} = await renderTrash();

    await pressButton('Empty now');

    await screen.findByText('Empty Recently deleted?');
    expect(server.getRequests('DELETE /trash')).toEqual([]);
  });

  it('shows the empty state after a confirmed purge', async () => {
    const {server} = await renderTrash();
    await pressButton('Empty now');
    stubTrashEntries(server, []);

    await pressButton('Delete for good');

    expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /trash')).toHaveLength(1);
  });

  it('loads again on Retry after an error', async () => {
    const server = createServer();
    server.failNextRequest('GET /trash');
    await renderTrash(server);

    await pressButton('Retry');

    expect(await screen.findByText('Edda')).toBeOnTheScreen();
  });
});
