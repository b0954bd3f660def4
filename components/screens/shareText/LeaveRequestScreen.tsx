import { useState, type ReactNode } from 'react';

import { toggleItem } from '@/components/forms/toggleItem';
import type { ScreenProps } from '@/components/navigation/routes';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { getYearRange, hasOverlap } from '@/lib/calendar/dateRange';
import { createLeaveRequest } from '@/lib/exchange/requestTexts';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { ShareTextScreen } from './ShareTextScreen';

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>): ReactNode {
  const { year, entryId } = route.params;
  const { t, formatRange } = useLocale();
  const { calendar, entries, today } = useAccount();
  const yearEntries = entries.filter((entry) => hasOverlap(entry, getYearRange(year)));
  const [selectedIds, setSelectedIds] = useState(() =>
    entryId
      ? [entryId]
      : yearEntries
          .filter(({ status, from }) => status === 'planned' && from >= today)
          .map(({ id }) => id),
  );
  const selected = yearEntries.filter(({ id }) => selectedIds.includes(id));

  return (
    <ShareTextScreen
      title={t('export.leaveRequest')}
      createText={
        selected.length > 0 ? (locale) => createLeaveRequest(locale, calendar, selected) : null
      }
    >
      <FieldFrame label={t('export.chooseEntries')} hint={t('export.requestPrivacy')}>
        {yearEntries.map((entry) => (
          <Checkbox
            key={entry.id}
            label={formatRange(entry)}
            isChecked={selectedIds.includes(entry.id)}
            onChange={() => setSelectedIds(toggleItem(selectedIds, entry.id))}
          />
        ))}
      </FieldFrame>
    </ShareTextScreen>
  );
}
