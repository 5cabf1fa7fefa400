import {fireEvent, screen} from '@testing-library/react-native';
import {runAndFlush} from '../support/systemEvents';
import {enterText, pressButton} from '../support/userActions';
import {edda, oren, renderScenario, scenarioId} from './borderFeud';

const renderChecks = () =>
  renderScenario(
    'ScenarioChecks',
    {scenarioId},
    {roles: [{...edda, goals: 'Keep the ford.'}, oren]},
  );

it('leads from a finding to the editor that fixes it', async () => {
  await renderChecks();

  await pressButton(/No goals/);
  await enterText('Goals', 'Take the ford.');
  await pressButton('Save');

  expect(await screen.findByText('2 of 2 roles ready')).toBeOnTheScreen();
});

it('keeps a check switched off across a restart', async () => {
  const {restartApp} = await renderChecks();
  await pressButton('Choose checks');
  const checkSwitch = await screen.findByLabelText('Every role has goals');
  await runAndFlush(() => fireEvent(checkSwitch, 'valueChange', false));

  await restartApp({routes: [{name: 'ScenarioChecks', params: {scenarioId}}]});

  expect(await screen.findByText('1 check is switched off.')).toBeOnTheScreen();
  expect(screen.queryByText('No goals')).not.toBeOnTheScreen();
});
