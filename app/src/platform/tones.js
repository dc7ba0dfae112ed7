export const SAMPLE_RATE = 22_050;

/** A note that starts or stops at once clicks. */
const FADE_SAMPLES = 80;

/** The samples of `[hertz, milliseconds]` pairs. Overtones let a phone's small speaker carry a low note. */
export const samplesOf = notes =>
  Float32Array.from(
    notes.flatMap(([hertz, ms]) => {
      const length = Math.round((ms * SAMPLE_RATE) / 1000);
      return Array.from({ length }, (_, i) => {
        const phase = (2 * Math.PI * hertz * i) / SAMPLE_RATE;
        const wave = Math.sin(phase) + Math.sin(3 * phase) / 3 + Math.sin(5 * phase) / 5;
        return 0.8 * wave * Math.min(1, i / FADE_SAMPLES, (length - i) / FADE_SAMPLES);
      });
    }),
  );
