import AsyncStorage from '@react-native-async-storage/async-storage';
import withStorageSize from '../../plugins/withStorageSize';
import * as storage from './storage';

test('values come back in the order asked for, with null for a missing one', async () => {
  await storage.write({ a: { cents: 1 }, b: ['São João'] });
  expect(await storage.readMany(['b', 'gone', 'a'])).toEqual([['São João'], null, { cents: 1 }]);
  await storage.remove(['a']);
  expect(await storage.keys()).toEqual(['b']);
});

test('a full disk rejects the write with an error for the user', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full (code 13)'));
  await expect(storage.write({ a: 1 })).rejects.toMatchObject({ code: 'storage_failed' });
});

test('the Android build raises AsyncStorage’s limit, once', async () => {
  const key = 'AsyncStorage_db_size_in_MB';
  const { modResults } = await withStorageSize({}).mods.android.gradleProperties({
    modRequest: {},
    modResults: [{ type: 'property', key, value: '6' }],
  });
  expect(modResults).toEqual([{ type: 'property', key, value: '1024' }]);
});
