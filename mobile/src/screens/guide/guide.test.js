import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { askGuide } from '../../services/guide';
import { useGuideStore } from '../../state/guideStore';
import { useProfileStore } from '../../state/profileStore';
import { VITAMIN_D } from '../../testing/fixedData';
import { RESOLVED_ANSWER, holdAnswer } from '../../testing/guideData';
import { freshInstall, press, renderApp } from '../../testing/renderApp';

const QUESTION = 'what helps with tiredness';
const exchanges = () => useGuideStore.getState().exchanges;
let standIn;

async function openGuide() {
  await renderApp();
  await press('Guide');
}

async function type(question) {
  fireEvent.changeText(await screen.findByLabelText('Your question'), question);
}

async function ask(question = QUESTION) {
  await openGuide();
  await type(question);
  await press('Ask');
}

beforeEach(async () => {
  standIn = await freshInstall();
  standIn.on('/guide', { data: RESOLVED_ANSWER });
});

test('acceptance 10: summary, nutrients and disclaimer show, and a card opens its product', async () => {
  await ask();
  await screen.findByText(RESOLVED_ANSWER.summary);
  expect(screen.getByText(RESOLVED_ANSWER.nutrients[0].reason)).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  expect(screen.getByText(/Written by AI/)).toBeOnTheScreen();
  expect(screen.getByText(/Unknown Tonic/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Unknown Tonic/)).toBeNull();
  expect(standIn.callsTo('/guide')[0].body).toEqual({
    question: QUESTION,
    installId: useProfileStore.getState().installId,
  });
  expect(exchanges()).toMatchObject([{ status: 'answered', productIds: [VITAMIN_D.id] }]);

  await press(/^Acme Vitamin D3/);
  await screen.findAllByLabelText(/Go to store/);
  expect(standIn.callsTo('/offers')[0].params.productId).toBe(VITAMIN_D.id);
});

test.each(['self_harm', 'unrecognised'])(
  'a refusal as %s shows its message in place of an answer, and can dial for help',
  async (reason) => {
    standIn.on('/guide', {
      data: { status: 'refused', reason, summary: 'Please call.' },
    });
    await ask();
    await screen.findByText('Please call.');
    await press('Call Tele-MANAS 14416');
    await press('Call 112');
    expect(Linking.openURL.mock.calls).toEqual([['tel:14416'], ['tel:112']]);
    expect(screen.queryByText(/Written by AI/)).toBeNull();
  },
);

test.each([
  [{ status: 429, data: { error: 'daily_limit' } }, /^Daily limit reached\./],
  [{ status: 429 }, /^Daily limit reached\./],
  [{ status: 429, data: { error: 'rate_limited' } }, /Too many requests/],
  [{ status: 502, data: { error: 'guide_failed' } }, /could not answer/],
  [{ data: '<html>Log in to this Wi-Fi</html>' }, /Couldn't reach/],
  [{ data: { ...RESOLVED_ANSWER, nutrients: [null] } }, /Couldn't reach/],
])('the reply %j is explained', async (reply, message) => {
  standIn.on('/guide', reply);
  await ask();
  await screen.findByText(message);
  expect(exchanges()).toMatchObject([{ status: 'failed' }]);
});

test('after 30 s a question has failed, and Retry answers it in place', async () => {
  standIn.delayMs = 60_000;
  askGuide(QUESTION);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(exchanges()).toMatchObject([{ status: 'pending' }]);
  await jest.advanceTimersByTimeAsync(1);

  standIn.delayMs = 0;
  await openGuide();
  await screen.findByText('The Guide took too long to answer.');
  await press('Retry');
  await screen.findByText(RESOLVED_ANSWER.summary);
  expect(exchanges()).toMatchObject([{ question: QUESTION, status: 'answered' }]);
});

test('a question left waiting by a closed app has failed, with Retry', async () => {
  holdAnswer(standIn);
  askGuide(QUESTION);
  await openGuide();
  await screen.findByText('The app closed before the answer came.');
  expect(screen.getByLabelText('Retry')).toBeEnabled();
});

test('Ask is disabled with no question, and while offline', async () => {
  await openGuide();
  await type('   ');
  expect(screen.getByLabelText('Ask')).toBeDisabled();
  await type(QUESTION);
  expect(screen.getByLabelText('Ask')).toBeEnabled();
  act(() => standIn.setOffline(true));
  expect(screen.getByLabelText('Ask')).toBeDisabled();
});

test('the history keeps the newest 50 questions', async () => {
  for (let number = 1; number <= 51; number += 1) await askGuide(`question ${number}`);
  expect(exchanges()).toHaveLength(50);
  expect(exchanges()[0].question).toBe('question 51');
});
