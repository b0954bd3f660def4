import type { ReactNode } from 'react';

import { BreakCard } from '@/components/calendar/BreakCard';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Row';
import { TapGuard } from '@/components/ui/TapGuard';
import { getLeaveRange, type Break } from '@/lib/planner/breaks';
import { useLocale } from '@/providers/LanguageProvider';
import { useToastActions } from '@/providers/ToastProvider';

import type { YearPlanState } from './useYearPlan';

export function PlanBreakCard({
  item,
  planState,
}: {
  item: Break;
  planState: YearPlanState;
}): ReactNode {
  const { t, formatRange } = useLocale();
  const { showToast } = useToastActions();
  const range = formatRange(getLeaveRange(item));

  function ruleOutBreak(): void {
    const undoChange = planState.ruleOutBreak(item);
    showToast({
      text: t('planner.ruledOut', { range }),
      action: { label: t('common.undo'), onPress: undoChange },
    });
  }

  return (
    <BreakCard item={item}>
      <Row gap="lg" wraps>
        <Checkbox
          label={t('planner.keep')}
          context={range}
          isChecked={planState.isKept(item)}
          onChange={(isKept) => planState.setKept(item, isKept)}
        />
        <Button
          label={t('planner.ruleOut')}
          context={range}
          variant="secondary"
          isCompact
          onPress={ruleOutBreak}
          fills
        />
        <TapGuard key={range} />
      </Row>
    </BreakCard>
  );
}
