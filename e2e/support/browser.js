import { readFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

export const PHONE = { width: 375, height: 812 };
export const DESKTOP = { width: 1280, height: 800 };

// The address bar's hidden pages cost each window a second of processor time. This list takes the
// place of Playwright's own, so it repeats those that would hold a page back or call out.
const UNWANTED_FEATURES = [
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'InitialWebUI', 'PreloadTopChromeWebUI'],
  ...['PaintHolding', 'HttpsUpgrades', 'DestroyProfileOnBrowserClose', 'LensOverlay', 'AimEnabled'],
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
];

/** Chromium, whose camera shows the video file `camera` when one is given. */
export const launchBrowser = ({ camera, args = [] } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${UNWANTED_FEATURES}`,
      // No name but loopback resolves, so a stray request cannot leave this computer.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...(camera
        ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${camera}`]
        : []),
      ...args,
    ],
  });

/** Runs in the page: Linux has no share sheet, so this one keeps what it is handed. */
function standInForShareSheet() {
  window.sharedFiles = [];
  navigator.canShare = ({ files }) => files?.length > 0;
  navigator.share = async ({ files }) => void window.sharedFiles.push(...files);
}

/**
 * A fresh device on the panel, signed in when `account` is given. `faults` collects uncaught errors,
 * policy violations and requests to anywhere but loopback. `textScale` sets the browser's font size,
 * 2 for 200%. Other options go to Playwright's context.
 */
export async function openDevice(
  browser,
  url,
  { account, path = '/', shareSheet = true, textScale, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-US',
    baseURL: url,
    // Or each device would download the whole panel, and hide its requests from the test.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const faults = [];
  context.on('weberror', error => faults.push(error.error().stack));
  context.on('console', message => {
    if (/Content Security Policy/.test(message.text())) faults.push(message.text());
  });
  context.on('request', request => {
    if (!/^(https?:\/\/127\.0\.0\.1[:/]|blob:|data:|chrome)/.test(request.url()))
      faults.push(`Left loopback: ${request.url()}`);
  });
  if (shareSheet) await context.addInitScript(standInForShareSheet);

  const page = await context.newPage();
  if (textScale) {
    const settings = await context.newCDPSession(page);
    await settings.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  if (account) await signIn(page, account);
  if (!account || path !== '/') await page.goto(path);
  return { page, context, faults };
}

export async function signIn(page, { token, refreshToken, user }) {
  await page.goto('/health');
  await page.evaluate(
    tokens => localStorage.setItem('tokens', tokens),
    JSON.stringify({ token, refreshToken, user }),
  );
  await page.goto('/');
}

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const tab = (page, name) => page.getByRole('tab', { name });

/** Waits for a text to be on the screen; screens under the top one stay in the page, hidden. */
export async function shown(page, text) {
  const found = page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first();
  await found.waitFor();
  return found;
}

/** Waits for the share sheet's file number `index`: `{ name, type, bytes }`. */
export async function sharedFile(page, index = 0) {
  await page.waitForFunction(at => window.sharedFiles[at], index);
  const { bytes, ...file } = await page.evaluate(async at => {
    const shared = window.sharedFiles[at];
    return {
      name: shared.name,
      type: shared.type,
      bytes: new Uint8Array(await shared.arrayBuffer()),
    };
  }, index);
  return { ...file, bytes: Buffer.from(bytes) };
}

/** The file that `act` has the browser download: `{ name, bytes }`. */
export async function downloaded(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
