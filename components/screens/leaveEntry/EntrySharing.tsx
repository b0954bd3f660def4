import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFileExport } from '@/components/exchange/useFileExport';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { getYear } from '@/lib/calendar/dates';
import { createLeaveEvent } from '@/lib/exchange/calendarEvents';
import { useLocale } from '@/providers/LanguageProvider';

export function EntrySharing({ entry }: { entry: LeaveEntry }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { exportEvents } = useFileExport();
  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        actionIcon="share"
        title={t('export.addToCalendar')}
        onPress={() =>
          exportEvents(`${t('export.fileNames.leave')}-${entry.from}`, [
            createLeaveEvent(locale, entry),
          ])
        }
      />
      <ListRow
        icon="send"
        title={t('export.leaveRequest')}
        onPress={() =>
          navigation.navigate('LeaveRequest', { year: getYear(entry.from), entryId: entry.id })
        }
      />
    </ListGroup>
  );
}
