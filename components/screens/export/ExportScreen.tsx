import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFileExport } from '@/components/exchange/useFileExport';
import type { ScreenProps } from '@/components/navigation/routes';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { getLedgerYear } from '@/lib/account/ledger';
import { buildStatement } from '@/lib/account/statement';
import { createLeaveEvent } from '@/lib/exchange/calendarEvents';
import { createStatementCsv } from '@/lib/exchange/statementCsv';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { year } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { exportFile, exportEvents } = useFileExport();
  const ledgerYear = getLedgerYear(useAccount().ledger, year);
  const hasEntries = ledgerYear.charges.length > 0;
  const fileName = `${t('export.fileNames.leave')}-${year}`;

  function exportCalendar(): void {
    exportEvents(
      fileName,
      ledgerYear.charges.map(({ entry }) => createLeaveEvent(locale, entry)),
    );
  }

  function exportSpreadsheet(): void {
    exportFile({
      name: `langfrei-${fileName}.csv`,
      mimeType: 'text/csv',
      text: createStatementCsv(locale, buildStatement(ledgerYear)),
    });
  }

  return (
    <Screen title={t('export.title', { year })}>
      <ListGroup>
        {hasEntries && (
          <ListRow
            icon="send"
            title={t('export.leaveRequest')}
            subtitle={t('export.leaveRequestText')}
            onPress={() => navigation.navigate('LeaveRequest', { year })}
          />
        )}
        {hasEntries && (
          <ListRow
            icon="calendar"
            actionIcon="share"
            title={t('export.calendarFile')}
            subtitle={t('export.calendarFileText')}
            onPress={exportCalendar}
          />
        )}
        <ListRow
          icon="file-text"
          actionIcon="share"
          title={t('export.spreadsheet')}
          subtitle={t('export.spreadsheetText')}
          onPress={exportSpreadsheet}
        />
        <ListRow
          icon="archive"
          title={t('backup.title')}
          subtitle={t('export.backupText')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
      {!hasEntries && <Hint>{t('export.noEntries')}</Hint>}
    </Screen>
  );
}
