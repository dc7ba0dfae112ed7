import { startTestServer } from '../../testing/server.js';
import { launchBrowser, openDevice } from './browser.js';

/**
 * Gives a test file the real server and `open(options)` for devices on it (`camera` names a video
 * for that device's camera). A test fails if any of its devices met a fault.
 */
export function setUpPanel(serverOptions) {
  const panel = {};
  const devices = [];
  const cameraBrowsers = [];
  let browser;

  beforeAll(async () => {
    [panel.server, browser] = await Promise.all([startTestServer(serverOptions), launchBrowser()]);
    panel.url = panel.server.url;
  });
  afterEach(async () => {
    const used = devices.splice(0);
    await Promise.all(used.map(device => device.context.close()));
    await Promise.all(cameraBrowsers.splice(0).map(each => each.close()));
    expect(used.flatMap(device => device.faults)).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), panel.server?.close()]));

  panel.open = async ({ camera, ...options } = {}) => {
    if (camera) cameraBrowsers.push(await launchBrowser({ camera }));
    const device = await openDevice(camera ? cameraBrowsers.at(-1) : browser, panel.url, {
      permissions: camera ? ['camera'] : [],
      ...options,
    });
    devices.push(device);
    return device;
  };
  return panel;
}
