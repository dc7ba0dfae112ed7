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

/** An engine whose server holds each request until a proxy cuts it, or is out of reach. */
async function runFor(
  ms,
  currentState,
  { operations = [], online = true, cutAfter = Infinity } = {},
) {
  AppState.currentState = currentState;
  const state = {
    session: { companyId: 'c', companies: [{ id: 'c' }] },
    documents: { followed: [] },
    outbox: { operations, online },
  };
  const sync = {
    pull: jest.fn(async () => online),
    listen: jest.fn(
      ({ wait }) =>
        new Promise(resolve =>
          setTimeout(resolve, Math.min(wait, cutAfter) * 1000, wait < cutAfter),
        ),
    ),
    send: jest.fn(),
    onWake: () => () => {},
  };
  stop = keepSyncing({ getState: () => state, subscribe: () => () => {} }, sync);
  await jest.advanceTimersByTimeAsync(ms);
  return sync;
}

const callsOf = ({ pull, listen }) => [pull.mock.calls.length, listen.mock.calls.length];

test('an open app holds one request at a time, and never asks a third party', async () => {
  expect(callsOf(await runFor(600_000, 'active'))).toEqual([1, 3]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('behind a proxy that cuts a request after a minute, it asks for a shorter wait', async () => {
  const { listen } = await runFor(120_000, 'active', { cutAfter: 60 });
  expect(listen.mock.calls.map(([{ wait }]) => wait)).toEqual([240, 50, 50]);
});

test('offline, it looks for the server every two seconds', async () => {
  expect(callsOf(await runFor(10_000, 'active', { online: false }))).toEqual([6, 0]);
});

test('a change of network gives up the held request, and asks again', async () => {
  const sync = await runFor(1000, 'active');
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(sync.listen.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true, false]);
});

test('in the background it sleeps, unless work is under way', async () => {
  expect(callsOf(await runFor(120_000, 'background'))).toEqual([1, 0]);
  stop();
  const operations = [{ state: 'waiting', companyId: 'c' }];
  expect(callsOf(await runFor(600_000, 'background', { operations }))).toEqual([1, 3]);
});

test('an operation is sent when its wait ends, while a request is held', async () => {
  const operations = [{ state: 'queued', companyId: 'c', notBefore: Date.now() + 30_000 }];
  const sync = await runFor(29_999, 'active', { operations });
  sync.send.mockClear();
  await jest.advanceTimersByTimeAsync(1);
  expect(sync.send).toHaveBeenCalledTimes(1);
});
