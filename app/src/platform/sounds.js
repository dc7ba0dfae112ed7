import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { samplesOf, SAMPLE_RATE } from './tones';

/** A WAV file of 16-bit samples on one channel. */
function wavOf(samples) {
  const bytes = new Uint8Array(44 + samples.length * 2);
  const view = new DataView(bytes.buffer);
  bytes.set([...'RIFF....WAVEfmt ....................data'].map(letter => letter.charCodeAt(0)));
  const words = { 4: bytes.length - 8, 16: 16, 24: SAMPLE_RATE, 28: SAMPLE_RATE * 2 };
  for (const [at, value] of Object.entries(words)) view.setUint32(Number(at), value, true);
  const halves = { 20: 1, 22: 1, 32: 2, 34: 16 };
  for (const [at, value] of Object.entries(halves)) view.setUint16(Number(at), value, true);
  view.setUint32(40, samples.length * 2, true);
  samples.forEach((sample, i) => view.setInt16(44 + i * 2, sample * 32_767, true));
  return bytes;
}

const players = new Map();

function playerOf(notes) {
  if (!players.has(notes)) {
    const file = new File(Paths.cache, `sound-${notes.flat().join('-')}.wav`);
    file.write(wavOf(samplesOf(notes)));
    players.set(notes, createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true }));
  }
  return players.get(notes);
}

/** Loads the sounds ahead of the first read. iOS mutes vibration while the camera runs, so they play in silent mode too. */
export async function prepareSounds(sounds) {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  sounds.forEach(playerOf);
}

/** Plays `[hertz, milliseconds]` pairs, where 0 hertz is a rest. */
export async function playSound(notes) {
  const player = playerOf(notes);
  await player.seekTo(0);
  player.play();
}
