import {screen, waitFor} from '@testing-library/react-native';
import {buildRelationship} from '../support/recordBuilders';
import {enterText, pressButton} from '../support/userActions';
import {edda, ferryman, oren, renderScenario, scenarioId} from './borderFeud';

const eddaToOren = buildRelationship({
  scenarioId,
  sourceRoleId: edda.id,
  targetRoleId: oren.id,
  playerText: 'Your old flame.',
});
const orenToEdda = buildRelationship({
  scenarioId,
  sourceRoleId: oren.id,
  targetRoleId: edda.id,
  playerText: 'Your sworn enemy.',
});

const renderRole = (relationships = []) =>
  renderScenario('RoleDetail', {roleId: edda.id}, {relationships});

const renderEditor = (relationships = []) =>
  renderScenario(
    'RelationshipEditor',
    {sourceId: edda.id, targetId: oren.id, isNpc: false},
    {relationships},
  );

const saveAndClose = async () => {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Save'})).not.toBeOnTheScreen(),
  );
};

describe('the editor', () => {
  it('saves both directions at once', async () => {
    const {server} = await renderEditor();

    await enterText('What Edda is told', 'He left you.');
    await enterText('What Oren is told', 'She sent you away.');
    await saveAndClose();

    expect(server.getRecords('relationships')).toMatchObject([
      {
        sourceRoleId: edda.id,
        targetRoleId: oren.id,
        playerText: 'He left you.',
      },
      {
        sourceRoleId: oren.id,
        targetRoleId: edda.id,
        playerText: 'She sent you away.',
      },
    ]);
  });

  it('creates no record for a direction that was left empty', async () => {
    const {server} = await renderEditor();

    await enterText('What Oren is told', 'She sent you away.');
    await saveAndClose();

    expect(server.getRecords('relationships')).toMatchObject([
      {sourceRoleId: oren.id},
    ]);
  });

  it('asks before overwriting a reverse direction that changed elsewhere', async () => {
    const {server} = await renderEditor([eddaToOren, orenToEdda]);
    server.updateRecord(orenToEdda.id, {playerText: 'Your sister.'});

    await enterText('What Edda is told', 'He left you.');
    await enterText('What Oren is told', 'She sent you away.');
    await pressButton('Save');

    expect(
      await screen.findByText('Changed elsewhere — reload?'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Your sister.')).toBeOnTheScreen();
  });

  it('offers to copy both directions when a role is deleted elsewhere', async () => {
    const {server, deviceServices, returnToForeground} = await renderEditor();
    await enterText('What Edda is told', 'He left you.');
    await enterText('What Oren is told', 'She sent you away.');
    server.deleteRecord(oren.id);
    await returnToForeground();

    await pressButton('Copy my text');

    expect(deviceServices.copyText).toHaveBeenCalledWith(
      'What the player is told\nHe left you.\n\nShe sent you away.',
    );
  });

  it('saves the second direction on a retry after it was refused', async () => {
    const {server} = await renderEditor([orenToEdda]);
    server.failNextRequest('PUT /relationships/:id', {
      status: 429,
      code: 'throttled',
    });
    await enterText('What Edda is told', 'He left you.');
    await enterText('What Oren is told', 'She sent you away.');
    await pressButton('Save');
    await waitFor(() =>
      expect(server.getRequests('PUT /relationships/:id')).toHaveLength(1),
    );
    await screen.findByRole('button', {name: 'Save', disabled: false});

    await saveAndClose();

    expect(server.getRecords('relationships')).toMatchObject([
      {playerText: 'She sent you away.'},
      {playerText: 'He left you.'},
    ]);
  });
});

describe('Role detail', () => {
  it('lists a relationship that only the other role has', async () => {
    await renderRole([orenToEdda]);

    expect(screen.getByText('Their side: Your sworn enemy.')).toBeOnTheScreen();
  });

  it('adds a relationship to an NPC', async () => {
    const {server, user} = await renderRole();

    await pressButton('Add a relationship');
    await user.press(await screen.findByRole('tab', {name: 'NPCs'}));
    await pressButton(/The Ferryman/);
    await enterText('What Edda is told', 'He owes you.');
    await saveAndClose();

    expect(server.getRecords('relationships')).toMatchObject([
      {sourceRoleId: edda.id, targetRoleId: null, targetNpcId: ferryman.id},
    ]);
  });

  it('shows both directions offline, read only', async () => {
    const {goOffline} = await renderRole([eddaToOren, orenToEdda]);
    await goOffline();

    await pressButton(/Oren/);

    expect(await screen.findByText('Your sworn enemy.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
  });

  it.each([
    ['Delete both sides', []],
    ['Delete only Oren’s side', [{playerText: 'Your old flame.'}]],
  ])('offers "%s"', async (actionLabel, expected) => {
    const {server} = await renderRole([eddaToOren, orenToEdda]);

    await pressButton(/Oren/);
    await pressButton('Delete');
    await pressButton(actionLabel);

    await waitFor(() =>
      expect(server.getRecords('relationships')).toMatchObject(expected),
    );
  });
});
