import {act, screen} from '@testing-library/react-native';
import {buildAdventure} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const PROMPT_LABEL = 'What do you need?';
const DRAFT_ROUTE = 'POST /ai/draft';
const adventure = buildAdventure({
  title: 'Low Water',
  summary: 'A **road** appears.',
});

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getPromptField = () => screen.getByLabelText(PROMPT_LABEL);

const openDraftSheet = async (aiUsesToday = 3) => {
  const app = await renderApp({
    profile: {aiUsesToday, aiDay: '2027-03-01'},
    records: {adventures: [adventure]},
    routes: [{name: 'AdventureDetail', params: {adventureId: adventure.id}}],
  });
  await pressButton('AI draft');
  return app;
};

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2027-03-01T23:50:00Z'),
    doNotFake: ['setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

describe('input', () => {
  it('takes the kind and the prompt from the open record', async () => {
    await openDraftSheet();

    expect(screen.getByRole('tab', {name: 'Adventure'})).toBeSelected();
    expect(getPromptField()).toHaveDisplayValue('Low Water: A road appears.');
  });

  it('keeps a typed prompt when the record changes', async () => {
    const {server, returnToForeground} = await openDraftSheet();
    await enterText(PROMPT_LABEL, 'A nervous bell-founder');

    server.updateRecord(adventure.id, {title: 'High Water'});
    await returnToForeground();

    expect(getPromptField()).toHaveDisplayValue('A nervous bell-founder');
  });

  it('sends the kind, prompt, tone and language', async () => {
    const {user, server} = await openDraftSheet();

    await user.press(screen.getByRole('tab', {name: 'Location'}));
    await enterText(PROMPT_LABEL, 'A flooded crypt');
    await user.press(screen.getByRole('radio', {name: 'Dark'}));
    await pressButton('Generate');
    await screen.findByText('Make it yours');

    expect(server.getRequests(DRAFT_ROUTE)[0].body).toEqual({
      kind: 'location',
      prompt: 'A flooded crypt',
      tone: 'dark',
      language: 'en',
    });
  });

  it.each([
    ['   A tavern   ', 'Write at least 10 characters.'],
    ['a'.repeat(1001), '1 character too long.'],
  ])(
    'sends no prompt outside 10 to 1,000 characters (%#)',
    async (prompt, message) => {
      const {server} = await openDraftSheet();

      await enterText(PROMPT_LABEL, prompt);
      await pressButton('Generate');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(server.getRequests(DRAFT_ROUTE)).toEqual([]);
    },
  );

  it('disables Generate offline', async () => {
    const {goOffline} = await openDraftSheet();

    await goOffline();

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Generate'})).toBeDisabled();
  });
});

describe('failure', () => {
  it('acceptance check 6: fails after 60 s without using a draft', async () => {
    const {server} = await openDraftSheet();
    server.pauseNextRequest(DRAFT_ROUTE);

    await pressButton('Generate');
    await advanceTime(59_000);
    expect(screen.getByText('Writing your draft…')).toBeOnTheScreen();
    await advanceTime(1_000);

    expect(screen.getByText('Draft failed, try again')).toBeOnTheScreen();
    expect(screen.getByText('27 left today')).toBeOnTheScreen();
  });

  it.each([
    ['a failed status', {body: {status: 'failed'}}],
    ['a server error', {status: 502}],
    ['invalid output', {body: {status: 'done', draft: {title: 'No scenes'}}}],
  ])(
    'keeps the prompt and allows a retry after %s',
    async (cause, response) => {
      const {server} = await openDraftSheet();
      server.stubRoute(DRAFT_ROUTE, response);

      await enterText(PROMPT_LABEL, 'A heist at a masked ball');
      await pressButton('Generate');

      expect(
        await screen.findByText('Draft failed, try again'),
      ).toBeOnTheScreen();
      expect(getPromptField()).toHaveDisplayValue('A heist at a masked ball');
      expect(screen.getByRole('button', {name: 'Generate'})).toBeEnabled();
    },
  );
});

describe('daily limit', () => {
  it('acceptance check 7: sends no request at 30 uses', async () => {
    const {server} = await openDraftSheet(30);

    await pressButton('Generate');

    expect(screen.getByText('Daily AI limit reached')).toBeOnTheScreen();
    expect(server.getRequests(DRAFT_ROUTE)).toEqual([]);
  });

  it.each([
    ['ai_limit_reached', 'Daily AI limit reached'],
    ['throttled', /Too many requests/],
  ])('translates a 429 with the code %s', async (code, message) => {
    const {server} = await openDraftSheet();
    server.failNextRequest(DRAFT_ROUTE, {status: 429, code});

    await pressButton('Generate');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('counts a finished draft', async () => {
    await openDraftSheet();

    await pressButton('Generate');
    await pressButton('Try again');

    expect(await screen.findByText('26 left today')).toBeOnTheScreen();
  });

  it('resets at midnight UTC while the sheet is open', async () => {
    await openDraftSheet(30);

    await advanceTime(10 * 60_000);

    expect(screen.getByText('30 left today')).toBeOnTheScreen();
  });
});
