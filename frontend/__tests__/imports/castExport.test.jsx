import {screen, waitFor} from '@testing-library/react-native';
import {buildRole, buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';

const exportCast = async response => {
  const scenario = buildScenario({title: 'Border Feud'});
  const {user, server, deviceServices} = await renderApp({
    records: {
      scenarios: [scenario],
      roles: [buildRole({scenarioId: scenario.id})],
    },
    routes: [{name: 'ScenarioDetail', params: {scenarioId: scenario.id}}],
  });
  server.stubRoute('GET /scenarios/:id/spreadsheet', response);
  await user.press(screen.getByRole('button', {name: 'More actions'}));
  await user.press(
    await screen.findByRole('button', {name: 'Export cast as spreadsheet'}),
  );
  return deviceServices;
};

it('shares the cast under the title of the scenario', async () => {
  const {shareFile} = await exportCast({body: new ArrayBuffer(8)});
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({fileName: 'Border Feud.xlsx'}),
    ),
  );
});

it('reports a failed export', async () => {
  await exportCast({status: 429, body: {code: 'throttled'}});
  expect(await screen.findByText(/Too many requests/)).toBeOnTheScreen();
});
