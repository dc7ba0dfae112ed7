import { createScanStream, isNoise, leavesKeyUnknown, readKeyList, readScan } from '@taxdocs/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { erasePhoto } from '../../platform/keptFiles';
import { useOpenManualKey } from './keyDrafts';
import { readPicture, withPrintedDigits } from './readPicture';
import { captureOf } from './tray';
import { useRereadRemoved } from './useRereadRemoved';

const PHOTO_AFTER_MS = 4000;

/**
 * Turns what the camera, a photo or a handheld scanner finds into `onCapture(capture, { quiet })`
 * and signals. While `heldKey` is set the camera passes over other keys, which stay news for later.
 * `question` is what needs the user: `{ suggestions, source }` to confirm, or a pasted `list`.
 */
export function useReading({ onCapture, give, heldKey }) {
  const { t } = useTranslation();
  const openManualKey = useOpenManualKey();
  const [stream] = useState(createScanStream);
  const [stalled, setStalled] = useState(false);
  const [progress, setProgress] = useState(null);
  const [question, setQuestion] = useState(null);
  const photo = useRef(null);
  useRereadRemoved(stream);

  useEffect(() => {
    const openedAt = Date.now();
    const isStalled = () => Date.now() - Math.max(openedAt, stream.lastKeyAt()) > PHOTO_AFTER_MS;
    const timer = setInterval(() => setStalled(isStalled()), 500);
    return () => {
      clearInterval(timer);
      photo.current?.abort();
    };
  }, [stream]);

  function take(scan, source, how) {
    if (scan.suggestions) return setQuestion({ suggestions: scan.suggestions, source, how });
    if (!scan.ok) return give(scan.half ? 'info' : 'bad', describeError(scan));
    // A key that is read for sure answers a question about either of its halves.
    const isAnswered = ({ characters }) =>
      [characters.slice(0, 22), characters.slice(22)].some(half => scan.key.includes(half));
    setQuestion(open => (open?.suggestions?.every(isAnswered) ? null : open));
    onCapture({ ...captureOf(scan, source), ...how }, { quiet: scan.quiet });
  }

  function onCode({ text, isQr }) {
    const scan = stream.see(text, Date.now());
    if (!scan) return;
    if (heldKey && scan.key !== heldKey) stream.forget(scan.key ?? text);
    else take(scan, isQr ? 'qrcode' : 'barcode');
  }

  function onText(text, how) {
    const source = /[|=]/.test(text) ? 'qrcode' : 'barcode';
    const list = readKeyList(text);
    if (list.scans.length + list.repeats + list.refused.length > 1) {
      for (const scan of list.scans) take(scan, source, how);
      if (list.refused.length || list.repeats || list.skipped.length) setQuestion({ list });
      return;
    }
    const scan = stream.enter(text, Date.now());
    if (isNoise(scan)) give('bad', t('capture.camera.notAKey'));
    else take(scan, source, how);
  }

  /** The sheet is still in view, and must not count as a repeat when the camera reads it too. */
  function takeFromStill(scan, source, how) {
    stream.see(scan.key, Date.now());
    take(scan, source, how);
  }

  function tellOfPhoto(verdict) {
    const [refusal] = verdict.ok ? verdict.refusals : [verdict];
    for (const scan of verdict.scans ?? []) takeFromStill(scan, 'image');
    if (!refusal) return;
    if (refusal.suggestions?.[0].confirmable === false) openManualKey(refusal.suggestions[0]);
    else if (refusal.suggestions || !isNoise(refusal)) take(refusal, 'image');
    else
      give('bad', t(refusal.digitsUnread ? 'reading.digitsUnread' : 'capture.camera.emptyPhoto'));
  }

  async function readPhoto(takePhoto) {
    const { signal } = (photo.current = new AbortController());
    setProgress(0);
    let file;
    try {
      file = await takePhoto();
      const onProgress = share => setProgress(share / 2);
      let verdict = await readPicture(file, { signal, onProgress, firstOnly: true });
      if (leavesKeyUnknown(verdict) && !signal.aborted) {
        setProgress(0.6);
        verdict = await withPrintedDigits(verdict, file, { signal });
      }
      if (!signal.aborted) tellOfPhoto(verdict);
    } catch {
      if (!signal.aborted) give('bad', t('reading.noPhoto'));
    } finally {
      if (file) erasePhoto(file);
      setProgress(null);
    }
  }

  function confirm({ characters }) {
    const suggestions = question.suggestions.filter(each => each.characters !== characters);
    setQuestion(suggestions.length ? { ...question, suggestions } : null);
    takeFromStill(readScan(characters), question.source, question.how);
  }

  const dismiss = () => setQuestion(null);
  return { onCode, onText, readPhoto, stalled, progress, question, confirm, dismiss };
}
