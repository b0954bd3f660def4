import { createCalendarFile, type CalendarEvent } from '@/lib/exchange/calendarFile';
import type { TextFile } from '@/lib/exchange/files';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useAction } from '@/providers/useAction';

interface FileExport {
  exportFile: (file: TextFile) => void;
  /** `name` is the file name without the app's prefix and the extension. */
  exportEvents: (name: string, events: readonly CalendarEvent[]) => void;
}

export function useFileExport(): FileExport {
  const { t } = useLocale();
  const { files, getNow } = useServices();
  const { showToast } = useToastActions();

  async function shareEvents(name: string, events: readonly CalendarEvent[]): Promise<void> {
    const text = createCalendarFile(events, getNow().toISOString());
    await files.shareFile({ name: `langfrei-${name}.ics`, mimeType: 'text/calendar', text });
    showToast({ text: t('export.calendarHint') });
  }

  return {
    exportFile: useAction((file: TextFile) => files.shareFile(file), { failure: 'share' }),
    exportEvents: useAction(shareEvents, { failure: 'share' }),
  };
}
