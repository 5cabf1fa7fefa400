import {screen} from '@testing-library/react-native';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';
import renderEditor, {campaign} from './renderEditor';

/** The server applies the save, but its response and that of the retry are lost. */
const saveWithoutResponse = async ({goOnline, server}, route) => {
  server.dropNextResponse(route);
  server.dropNextResponse(route);
  await pressButton('Save');
  await screen.findByText(/No connection to the server/);
  await goOnline();
};

const saveAgain = async (label, text) => {
  await enterText(label, text);
  await pressButton('Save');
};

describe('a second save after lost responses', () => {
  it.each(['Ashes', 'Ashes, revised'])(
    'leaves one new record, titled "%s"',
    async title => {
      const app = await renderApp({routes: [{name: 'CampaignEditor'}]});
      await enterText('Title', 'Ashes');
      await saveWithoutResponse(app, 'POST /campaigns');

      await saveAgain('Title', title);

      await screen.findByText('Saved');
      expect(app.server.getRecords('campaigns')).toMatchObject([{title}]);
    },
  );

  it.each(['Mine, revised', 'Original'])(
    'stores the description "%s" without a conflict',
    async description => {
      const app = await renderEditor();
      await saveWithoutResponse(app, 'PUT /campaigns/:id');

      await saveAgain('Description', description);

      await screen.findByText('Saved');
      expect(app.server.getRecords('campaigns')).toMatchObject([{description}]);
    },
  );

  it('shows the conflict with an edit from a second device', async () => {
    const app = await renderEditor();
    await saveWithoutResponse(app, 'PUT /campaigns/:id');
    app.server.updateRecord(campaign.id, {description: 'Theirs'});
    await app.returnToForeground();

    await saveAgain('Description', 'Mine, revised');

    expect(await screen.findByText('Theirs')).toBeOnTheScreen();
  });
});

describe('an editor that is reopened after the lost responses to its POST', () => {
  const renderReopenedEditor = async () => {
    const routes = [{name: 'CampaignEditor'}];
    const app = await renderApp({routes});
    await enterText('Title', 'Ashes');
    await saveWithoutResponse(app, 'POST /campaigns');
    await app.restartApp({routes});
    await screen.findByText('Your unsaved text is back.');
    return app;
  };

  it('creates no duplicate from the restored values', async () => {
    const {server} = await renderReopenedEditor();

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([{title: 'Ashes'}]);
  });

  it('asks before it overwrites the created record with other values', async () => {
    await renderReopenedEditor();

    await saveAgain('Description', 'Revised');

    expect(
      await screen.findByRole('button', {name: 'Overwrite with mine'}),
    ).toBeOnTheScreen();
  });

  it('creates a second record under another title', async () => {
    const {server} = await renderReopenedEditor();

    await saveAgain('Title', 'Embers');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([
      {title: 'Ashes'},
      {title: 'Embers'},
    ]);
  });
});
