import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DomUtils, parseDocument } from 'htmlparser2';

const { getElementsByTagName: elements, nextElementSibling, textContent } = DomUtils;

const read = (...parts) =>
  parseDocument(readFileSync(path.join(...parts), 'utf8'), { xmlMode: true });

const includesAll = (what, found, wanted) =>
  assert.deepEqual(
    wanted.filter(each => !found.includes(each)),
    [],
    `${what} must include ${wanted.join(', ')}, and has ${found.join(', ') || 'nothing'}`,
  );

function checkAndroid(folder) {
  const manifest = read(folder, 'app/src/main/AndroidManifest.xml');
  const values = (tag, name, within) =>
    elements(tag, within).map(({ attribs }) => attribs[`android:${name}`]);
  const typesFor = action =>
    elements('intent-filter', manifest)
      .filter(filter =>
        values('action', 'name', filter).includes(`android.intent.action.${action}`),
      )
      .flatMap(filter => values('data', 'mimeType', filter));

  const files = ['application/pdf', 'text/xml', 'application/zip', 'message/rfc822', 'image/*'];
  includesAll('SEND', typesFor('SEND'), [...files, 'text/plain']);
  for (const action of ['SEND_MULTIPLE', 'VIEW']) includesAll(action, typesFor(action), files);
  const changes = values('activity', 'configChanges', manifest)[0].split('|');
  includesAll('configChanges', changes, ['keyboard', 'keyboardHidden', 'navigation']);
  includesAll('allowBackup', values('application', 'allowBackup', manifest), ['false']);

  const asked = elements('uses-permission', manifest)
    .filter(({ attribs }) => attribs['tools:node'] !== 'remove')
    .map(({ attribs }) => attribs['android:name']);
  assert.doesNotMatch(asked.join(), /RECORD_AUDIO|FOREGROUND_SERVICE/);
}

/** The words under a key of a property list, or nothing if it lacks the key. */
const wordsOf = (plist, name) =>
  elements('key', plist)
    .filter(key => textContent(key) === name)
    .flatMap(key => textContent(nextElementSibling(key)).trim().split(/\s+/));

function checkIos(folder) {
  const name = readdirSync(folder)
    .find(each => each.endsWith('.xcodeproj'))
    .replace('.xcodeproj', '');
  const app = read(folder, name, 'Info.plist');
  const extension = read(folder, 'expo-sharing-extension/Info.plist');
  const has = (plist, key, ...wanted) => includesAll(key, wordsOf(plist, key), wanted);

  has(app, 'UIApplicationSceneManifest', 'UISceneDelegateClassName');
  has(app, 'BGTaskSchedulerPermittedIdentifiers', 'com.expo.modules.backgroundtask.processing');
  has(app, 'UIBackgroundModes', 'processing');
  has(
    app,
    'LSItemContentTypes',
    'com.adobe.pdf',
    'public.xml',
    'public.zip-archive',
    'public.image',
  );
  assert.ok(
    !wordsOf(app, 'UIBackgroundModes').includes('audio'),
    'No sound plays in the background',
  );
  assert.deepEqual(wordsOf(app, 'NSMicrophoneUsageDescription'), []);

  const rules = ['Text', 'FileWithMaxCount', 'ImageWithMaxCount', 'WebURLWithMaxCount'];
  const rule = 'NSExtensionActivationRule';
  has(extension, rule, ...rules.map(each => `NSExtensionActivationSupports${each}`));
  const [group] = wordsOf(app, 'ExpoShareIntoAppGroupId');
  has(extension, 'AppGroupId', group);
  has(read(folder, name, `${name}.entitlements`), 'com.apple.security.application-groups', group);
}

/** Throws unless prebuild's output has the entries for shares, scenes, scanners and background work. */
export function checkNativeProjects(app) {
  checkAndroid(path.join(app, 'android'));
  checkIos(path.join(app, 'ios'));
}
