import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeviceFile} from '../support/fakeDeviceServices';
import renderApp from '../support/renderApp';
import {buildMarkdownReport} from './importReports';

const ROUTE = 'POST /imports/markdown';

const openPreview = async reportValues => {
  const {user, server, deviceServices} = await renderApp({
    routes: [{name: 'MarkdownImport'}],
  });
  server.stubRoute(ROUTE, {body: buildMarkdownReport(reportValues)});
  deviceServices.pickFiles.mockResolvedValue([
    buildDeviceFile({name: 'Mara.md'}),
    buildDeviceFile({name: 'Oren.md'}),
  ]);
  await user.press(screen.getByRole('button', {name: 'Choose files'}));
  await screen.findByText('What will happen');
  return {user, getSentForm: () => server.getRequests(ROUTE).at(-1).body};
};

it('uploads every chosen file', async () => {
  const {getSentForm} = await openPreview();
  expect(
    getSentForm()
      .getAll('file')
      .map(file => file.name),
  ).toEqual(['Mara.md', 'Oren.md']);
});

it.each([
  ['NPCs', '{"World/Folk":"npc"}'],
  ['Ignore', '{"World/Folk":null}'],
])('maps a directory to the choice "%s"', async (name, expectedMapping) => {
  const {user, getSentForm} = await openPreview();
  await user.press(screen.getByRole('button', {name: 'Folk: Handouts'}));
  await user.press(await screen.findByRole('radio', {name}));
  await waitFor(() =>
    expect(getSentForm().get('typeMapping')).toBe(expectedMapping),
  );
});

it('says what is left out', async () => {
  await openPreview({omittedEmbedCount: 3, omittedQueryCount: 1});
  expect(
    screen.getByText(/3 embeds, 1 Dataview or plugin query\./),
  ).toBeVisible();
});

it('gives the name and the reason of a skipped file', async () => {
  await openPreview({
    skippedFiles: [
      {path: 'World/Blank.md', code: 'empty_note', name: '', fieldName: ''},
    ],
  });
  expect(screen.getByText('Blank.md')).toBeVisible();
  expect(screen.getByText('The note has no text.')).toBeVisible();
});

it('offers to replace text that was edited in the app', async () => {
  const {getSentForm} = await openPreview({
    skippedFiles: [
      {path: 'Mara.md', code: 'edited_in_app', name: '', fieldName: ''},
    ],
  });
  fireEvent(screen.getByLabelText('Replace my edits'), 'valueChange', true);
  await waitFor(() => expect(getSentForm().get('replaceEdits')).toBe('true'));
});
