import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const TOKEN = '0123456789abcdef0123456789abcdef01234567';
const CODE = '0123 4567 89AB CDEF 0123 4567 89AB CDEF 0123 4567';

const submitCode = async code => {
  const app = await renderApp({isSignedIn: false});
  app.server.api.createSession({language: 'en'}, TOKEN);
  app.server.addRecords({campaigns: [buildCampaign({title: 'The Salt Road'})]});
  await pressButton('I have a recovery code');
  await enterText('Recovery code', code);
  await pressButton('Connect this device');
  return app;
};

describe('entering a recovery code', () => {
  it('opens the profile for a code in any case and spacing', async () => {
    await submitCode(' 0123-4567 89Ab\nCDEF0123456789abcdef  0123\u00A04567 ');

    expect(await screen.findByText('The Salt Road')).toBeOnTheScreen();
  });

  it.each([
    ['an incomplete code', '0123 4567', /has 40 characters/],
    ['an unknown code', 'f'.repeat(40), /No data belongs to this code/],
  ])('explains %s', async (description, code, expectedMessage) => {
    await submitCode(code);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('the recovery code screen', () => {
  const openRecoveryCode = async () => {
    const app = await submitCode(TOKEN);
    await screen.findByText('The Salt Road');
    await app.restartApp({routes: [{name: 'RecoveryCode'}]});
    return app;
  };

  it('hides the code until it is requested', async () => {
    await openRecoveryCode();

    expect(screen.queryAllByText('89AB')).toEqual([]);
  });

  it('copies the code in groups', async () => {
    const {deviceServices} = await openRecoveryCode();
    await pressButton('Show my code');

    await pressButton('Copy');

    expect(deviceServices.copyText).toHaveBeenCalledWith(CODE);
  });
});

describe('the card on Home', () => {
  const renderHome = recordCount =>
    renderApp({
      records: {campaigns: times(recordCount, () => buildCampaign())},
    });
  const queryCard = () => screen.queryByText('Keep your preparation safe');

  it('is absent with nine records', async () => {
    await renderHome(9);

    expect(queryCard()).not.toBeOnTheScreen();
  });

  it('appears with ten records', async () => {
    await renderHome(10);

    expect(queryCard()).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const {restartApp} = await renderHome(10);
    await pressButton('Hide this reminder');

    await restartApp();

    expect(queryCard()).not.toBeOnTheScreen();
  });
});
