import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { written } from 'expo-file-system';
import { playSound, prepareSounds } from './sounds';

jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    write = bytes => files.set(this.uri, Buffer.from(bytes));
  }
  return { File, Paths: { cache: 'file:///cache' }, written: files };
});

test('a sound is a WAV of its pitch and length, and plays from its start in silent mode too', async () => {
  const beep = [[1000, 100]];
  await prepareSounds([beep]);
  await playSound(beep);
  await playSound(beep);

  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  const { value: player } = createAudioPlayer.mock.results[0];
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);

  const wav = written.get(createAudioPlayer.mock.calls[0][0].uri);
  const tags = [0, 8, 12, 36].map(at => wav.toString('latin1', at, at + 4));
  expect(tags).toEqual(['RIFF', 'WAVE', 'fmt ', 'data']);
  expect([4, 40].map(at => wav.readUInt32LE(at))).toEqual([wav.length - 8, wav.length - 44]);
  expect((wav.length - 44) / wav.readUInt32LE(28)).toBeCloseTo(0.1);
  let rises = 0;
  for (let at = 46; at < wav.length; at += 2) {
    rises += wav.readInt16LE(at - 2) <= 0 && wav.readInt16LE(at) > 0;
  }
  expect(rises).toBe(100);
});
