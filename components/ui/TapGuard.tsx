import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for `durationMs` after mounting, so that the second tap of a double tap cannot
 * hit a control that has only just appeared under the finger.
 */
export function TapGuard({ durationMs = DOUBLE_TAP_MS }: { durationMs?: number }): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
