import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSound, prepareSounds } from '../../platform/sounds';

/** One high beep and a knock for good, two of each for a repeat, and a long falling buzz for bad. */
const SIGNALS = {
  good: {
    shownMs: 2000,
    sound: [[1760, 90]],
    buzz: () => impactAsync(ImpactFeedbackStyle.Heavy),
  },
  waiting: {
    shownMs: 3500,
    sound: [
      [880, 80],
      [0, 70],
      [880, 80],
    ],
    buzz: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  bad: {
    shownMs: 5000,
    sound: [
      [392, 220],
      [262, 420],
    ],
    buzz: () => notificationAsync(NotificationFeedbackType.Error),
  },
  info: { shownMs: 5000 },
};

const SOUNDS = Object.values(SIGNALS).flatMap(({ sound }) => (sound ? [sound] : []));

// A device that cannot vibrate or sound still shows the message.
const ignore = () => {};

/** What the scanner last had to say, and `give(tone, message)` to have it felt, seen and heard. */
export function useSignal() {
  const [signal, setSignal] = useState(null);

  useEffect(() => {
    prepareSounds(SOUNDS).catch(ignore);
  }, []);

  useEffect(() => {
    if (!signal) return;
    const timer = setTimeout(() => setSignal(null), SIGNALS[signal.tone].shownMs);
    return () => clearTimeout(timer);
  }, [signal]);

  function give(tone, message, { icon, detail } = {}) {
    const { sound, buzz } = SIGNALS[tone];
    if (sound) Promise.all([playSound(sound), buzz()]).catch(ignore);
    AccessibilityInfo.announceForAccessibility([message, detail].filter(Boolean).join('. '));
    setSignal({ tone, message, icon, detail });
  }

  return [signal, give];
}
