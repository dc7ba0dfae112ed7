// The real Crashlytics JavaScript runs here. The Firebase core and native module are stand-ins.
const KEY = '35270111222333000181550010000482131739204154';
const CONTENT = `Metalúrgica Exemplo ${KEY}\n    at Rua das Flores, 10`;

const mockSent = [];
const mockExtra = {};

jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));
jest.mock('@react-native-firebase/app', () => ({}));
jest.mock('@react-native-firebase/app/dist/module/internal', () => ({
  FirebaseModule: class {},
  getOrCreateModularInstance(Module, config) {
    const keep = async (...sent) => void mockSent.push(sent);
    const native = {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      recordErrorPromise: keep,
      logPromise: keep,
      setAttribute: keep,
    };
    Object.defineProperty(Module.prototype, 'native', { value: native });
    return new Module({}, config);
  },
}));

let handler;
const reachedReactNative = jest.fn();

function start(crashReports) {
  jest.resetModules();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockSent.length = 0;
  mockExtra.crashReports = crashReports;
  handler = reachedReactNative.mockClear();
  global.ErrorUtils = {
    ...global.ErrorUtils,
    getGlobalHandler: () => handler,
    setGlobalHandler: next => (handler = next),
  };
  const reports = require('./crashReports');
  reports.startCrashReports();
  return reports;
}

const settle = () => new Promise(resolve => setTimeout(resolve, 0));

/** Also what React Native's own handler got, since Crashlytics records the native crash it raises. */
const everythingSent = () =>
  JSON.stringify([
    mockSent,
    reachedReactNative.mock.calls.map(([error]) => [error.message, error.stack, { ...error }]),
  ]);

test('a report names the kind of error and its place, and nothing of the document', async () => {
  const error = Object.assign(new TypeError(CONTENT), { code: 'storage_failed', details: { KEY } });
  start(true).reportCrash(error);
  await settle();
  expect(mockSent).toMatchObject([[{ message: 'TypeError storage_failed' }]]);
  expect(everythingSent()).toContain('crashReports.test.js');
  expect(everythingSent()).not.toMatch(new RegExp(`${KEY}|Metal|Flores`));
});

test.each([
  ['an error', new Error(CONTENT)],
  ['an error named after its content', Object.assign(new Error(), { name: KEY, code: KEY })],
  ['a text', CONTENT],
  ['nothing', undefined],
])('an uncaught throw of %s is reported without content, and is still fatal', async (_, thrown) => {
  start(true);
  await handler(thrown, true);
  expect(mockSent).toContainEqual([expect.objectContaining({ message: 'Error' })]);
  expect(reachedReactNative).toHaveBeenCalledWith(expect.any(Error), true);
  expect(everythingSent()).not.toMatch(new RegExp(`${KEY}|Metal|Flores`));
});

test('a rejection that nothing handles in a release build is reported without content', async () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(global, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  start(true);
  Object.assign(global, { __DEV__: true, HermesInternal: undefined });
  const [[{ allRejections, onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
  onUnhandled(1, new RangeError(CONTENT));
  await settle();
  expect([allRejections, mockSent]).toMatchObject([true, [[{ message: 'RangeError' }]]]);
  expect(everythingSent()).not.toMatch(new RegExp(`${KEY}|Metal|Flores`));
});

test('a build without the Firebase files never starts Crashlytics', async () => {
  start(false).reportCrash(new Error(CONTENT));
  await settle();
  expect([mockSent, handler]).toEqual([[], reachedReactNative]);
});
