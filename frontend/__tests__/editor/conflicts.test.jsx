import {screen} from '@testing-library/react-native';
import {buildAdventure} from '../support/recordBuilders';
import {pressButton} from '../support/userActions';
import renderEditor, {campaign} from './renderEditor';

const saveAfterRemoteEdit = async changes => {
  const app = await renderEditor();
  app.server.updateRecord(campaign.id, changes);
  await pressButton('Save');
  return app;
};

describe('a record changed on a second device', () => {
  it('shows both versions and overwrites nothing', async () => {
    const {server} = await saveAfterRemoteEdit({description: 'Theirs'});

    expect(await screen.findByText('Theirs')).toBeOnTheScreen();
    expect(screen.getByText('Mine')).toBeOnTheScreen();
    expect(server.getRecords('campaigns')).toMatchObject([
      {description: 'Theirs'},
    ]);
  });

  it('loads the other version on Reload', async () => {
    await saveAfterRemoteEdit({description: 'Theirs'});

    await pressButton('Reload');

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  it('is overwritten after confirmation', async () => {
    const {server} = await saveAfterRemoteEdit({description: 'Theirs'});

    await pressButton('Overwrite with mine');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([
      {description: 'Mine'},
    ]);
  });

  it('asks again when it changes once more before the confirmation', async () => {
    const {server} = await saveAfterRemoteEdit({description: 'Theirs'});
    await screen.findByText('Theirs');
    server.updateRecord(campaign.id, {description: 'Theirs, revised'});

    await pressButton('Overwrite with mine');

    expect(await screen.findByText('Theirs, revised')).toBeOnTheScreen();
  });

  it('can keep the changes of both devices to different fields', async () => {
    const {server} = await saveAfterRemoteEdit({title: 'Ashes'});

    await pressButton('Keep both changes');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([
      {title: 'Ashes', description: 'Mine'},
    ]);
  });

  it('offers keeping both changes as the primary action', async () => {
    await saveAfterRemoteEdit({title: 'Ashes'});

    await screen.findByText('Keep both changes');

    expect(
      screen.UNSAFE_getByProps({label: 'Keep both changes'}).props.variant,
    ).toBe('primary');
  });

  it('saves without a question after a side effect on the adventure order', async () => {
    const adventure = buildAdventure({
      campaignId: campaign.id,
      kind: 'campaignPart',
    });
    const {server} = await renderEditor();
    server.addRecords({adventures: [adventure]});
    server.updateRecord(campaign.id, {adventureOrder: [adventure.id]});

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([
      {description: 'Mine', adventureOrder: [adventure.id]},
    ]);
  });
});

describe('a record deleted on a second device while being edited', () => {
  const saveAfterRemoteDeletion = async () => {
    const app = await renderEditor();
    app.server.deleteRecord(campaign.id);
    await pressButton('Save');
    return app;
  };

  it('can be saved as new', async () => {
    const {server} = await saveAfterRemoteDeletion();

    await pressButton('Save as new');

    await screen.findByText('Saved');
    expect(server.getRecords('campaigns')).toMatchObject([
      {title: 'The Salt Road', description: 'Mine'},
    ]);
  });

  it('can be copied to the clipboard', async () => {
    const {deviceServices} = await saveAfterRemoteDeletion();

    await pressButton('Copy my text');

    expect(deviceServices.copyText).toHaveBeenCalledWith(
      'Title\nThe Salt Road\n\nDescription\nMine',
    );
  });

  it('shows a notice as soon as a sync reports the deletion', async () => {
    const {returnToForeground, server} = await renderEditor();
    server.deleteRecord(campaign.id);

    await returnToForeground();

    expect(
      await screen.findByText(/You can still save your text as new/),
    ).toBeOnTheScreen();
  });
});
