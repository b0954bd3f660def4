import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

interface Countdown {
  subscribe: (onExpired: () => void) => () => void;
  isRunning: () => boolean;
}

function createCountdown(durationMs: number): Countdown {
  let hasExpired = false;
  return {
    subscribe(onExpired) {
      const timer = setTimeout(() => {
        hasExpired = true;
        onExpired();
      }, durationMs);
      return () => clearTimeout(timer);
    },
    isRunning: () => !hasExpired,
  };
}

/**
 * Covers its parent for `durationMs` after mounting, so that the second tap of a double tap cannot
 * hit a control that has only just appeared under the finger.
 */
export function TapGuard({ durationMs = DOUBLE_TAP_MS }: { durationMs?: number }): ReactNode {
  // An external store, because a state update would wait for background rendering to finish.
  const [countdown] = useState(() => createCountdown(durationMs));
  const isActive = useSyncExternalStore(countdown.subscribe, countdown.isRunning);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
