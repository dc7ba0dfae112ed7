import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { keepSyncing } from './keepSyncing';

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.addEventListener.mockReturnValue({ remove() {} });
});
afterEach(() => stop());

async function runsDuring(ms, currentState, operations = []) {
  AppState.currentState = currentState;
  const sync = { run: jest.fn(async () => false), onWake: () => () => {} };
  stop = keepSyncing({ getState: () => ({ outbox: { operations } }) }, sync);
  await jest.advanceTimersByTimeAsync(ms);
  return sync.run.mock.calls;
}

test('an open app asks for changes every two seconds, and never asks a third party', async () => {
  expect(await runsDuring(10_000, 'active')).toHaveLength(6);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('in the background it sleeps until the app or the connection comes back', async () => {
  const runs = await runsDuring(60_000, 'background');
  expect(runs).toHaveLength(1);
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: true });
  AppState.addEventListener.mock.calls[0][1]('active');
  expect(runs).toHaveLength(3);
});

test('in the background it goes on while there is unsent work', async () => {
  expect(await runsDuring(10_000, 'background', [{ state: 'queued' }])).toHaveLength(6);
});
