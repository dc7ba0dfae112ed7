import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** One knock for a new document, two for a repeated one and three for a wrong code. */
const SIGNALS = {
  good: { shownMs: 2000, buzz: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  waiting: { shownMs: 2500, buzz: () => notificationAsync(NotificationFeedbackType.Warning) },
  bad: { shownMs: 5000, buzz: () => notificationAsync(NotificationFeedbackType.Error) },
  info: { shownMs: 5000, buzz: async () => {} },
};

/** What the scanner last had to say, and `give(tone, message)` to have it felt, seen and heard. */
export function useSignal() {
  const [signal, setSignal] = useState(null);

  useEffect(() => {
    if (!signal) return;
    const timer = setTimeout(() => setSignal(null), SIGNALS[signal.tone].shownMs);
    return () => clearTimeout(timer);
  }, [signal]);

  function give(tone, message, { icon, detail } = {}) {
    // A device that cannot vibrate still shows the message.
    SIGNALS[tone].buzz().catch(() => {});
    AccessibilityInfo.announceForAccessibility([message, detail].filter(Boolean).join('. '));
    setSignal({ tone, message, icon, detail });
  }

  return [signal, give];
}
