import { samplesOf, SAMPLE_RATE } from './tones';

// See sounds.js.

let context;

/** Safari lets a page make sound only from a tap or a key, so the next one unlocks it. */
export async function prepareSounds() {
  context ??= new AudioContext();
  for (const type of ['click', 'keydown']) {
    window.addEventListener(type, () => context.resume(), { once: true, capture: true });
  }
}

export async function playSound(notes) {
  // A sound that waited for the unlocking would answer for the wrong sheet.
  if (context?.state !== 'running') return;
  const samples = samplesOf(notes);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}
