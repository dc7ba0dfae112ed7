import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import bwip from 'bwip-js';
import sharp from 'sharp';

const FRAME = { width: 1280, height: 720 };

/** Chromium plays a file of JPEG frames at this rate, and then starts it again. */
const FRAMES_PER_SECOND = 30;

/** A printed code as a PNG: Code 128 for letters and digits, and a QR code for any other text. */
export function codePicture(text) {
  const shape = /^\w+$/.test(text)
    ? { bcid: 'code128', scale: 2, height: 16 }
    : { bcid: 'qrcode', scale: 2 };
  return bwip.toBuffer({ ...shape, text, padding: 14, backgroundcolor: 'FFFFFF' });
}

async function frameOf(sight) {
  const desk = sharp({ create: { ...FRAME, channels: 3, background: '#3b4252' } });
  if (sight) {
    const picture = typeof sight === 'string' ? await codePicture(sight) : sight;
    const fitted = sharp(picture).resize({ ...FRAME, fit: 'inside', withoutEnlargement: true });
    desk.composite([{ input: await fitted.png().toBuffer() }]);
  }
  return desk.jpeg({ quality: 85, optimiseCoding: false }).toBuffer();
}

/**
 * Writes a looping video for Chromium's fake camera, and gives its path. Each sight is in view for
 * `seconds`: a text to print as a code, a picture's bytes (up to 1280 by 720), or null for nothing.
 */
export async function cameraVideo(sights, { seconds = 1 } = {}) {
  const frames = await Promise.all([sights].flat().map(frameOf));
  const held = Math.round(seconds * FRAMES_PER_SECOND);
  const video = Buffer.concat(frames.flatMap(frame => Array(held).fill(frame)));
  const name = `${createHash('sha1').update(video).digest('hex')}.mjpeg`;
  const file = path.resolve('.cache/camera', name);
  mkdirSync(path.dirname(file), { recursive: true });
  // Another test may be playing the same video, so it is never seen half written.
  writeFileSync(`${file}.${process.pid}`, video);
  renameSync(`${file}.${process.pid}`, file);
  return file;
}
