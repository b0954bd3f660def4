import { createCalendarFile, type CalendarEvent } from '@/lib/exchange/calendarFile';
import type { TextFile } from '@/lib/exchange/files';
import { useServices } from '@/providers/ServicesProvider';
import { useAction } from '@/providers/useAction';

interface FileExport {
  exportFile: (file: TextFile) => void;
  /** `name` is the file name without the app's prefix and the extension. */
  exportEvents: (name: string, events: readonly CalendarEvent[]) => void;
}

export function useFileExport(): FileExport {
  const { files, getNow } = useServices();
  const exportFile = useAction((file: TextFile) => files.shareFile(file), { failure: 'share' });
  return {
    exportFile,
    exportEvents: (name, events) =>
      exportFile({
        name: `langfrei-${name}.ics`,
        mimeType: 'text/calendar',
        text: createCalendarFile(events, getNow().toISOString()),
      }),
  };
}
