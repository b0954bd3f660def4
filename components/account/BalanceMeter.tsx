import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LedgerYear } from '@/lib/account/ledgerYear';
import { SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

const MAX_TICK_COUNT = 50;

type TickKind = 'taken' | 'planned' | 'remaining';

const Tick = memo(function Tick({ kind }: { kind: TickKind }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.tick, styles[kind]]} />;
});

/**
 * One tick per leave day: short if taken, hollow if planned, solid if left. Larger accounts are
 * scaled.
 */
export function BalanceMeter({ ledgerYear }: { ledgerYear: LedgerYear }): ReactNode {
  const styles = useStyles();
  const { taken, planned, remaining } = ledgerYear;
  const total = taken + planned + Math.max(0, remaining);
  const tickCount = Math.min(MAX_TICK_COUNT, Math.ceil(total));

  function getTickKind(index: number): TickKind {
    const position = ((index + 0.5) * total) / tickCount;
    if (position < taken) return 'taken';
    return position < taken + planned ? 'planned' : 'remaining';
  }

  return (
    <View style={styles.meter} aria-hidden>
      {Array.from({ length: tickCount }, (_, index) => (
        <Tick key={index} kind={getTickKind(index)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginBottom: SPACE.sm },
  tick: { flex: 1, maxWidth: 16, height: 22, borderRadius: 4 },
  taken: { height: 8, backgroundColor: colors.onHeroMuted },
  planned: { borderWidth: 1, borderColor: colors.sun },
  remaining: { backgroundColor: colors.onHero },
}));
