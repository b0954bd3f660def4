import Papa from 'papaparse';

import type { StatementLine } from '../account/statement';
import type { IsoDate } from '../calendar/dates';
import { formatNumericDate } from '../i18n/formatter';
import type { Locale } from '../i18n/i18n';

/** Without it, Excel decodes the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMNS = ['item', 'from', 'to', 'days', 'balance', 'note'] as const;

const DIALECTS = {
  de: { delimiter: ';', formatDate: formatNumericDate },
  en: { delimiter: ',', formatDate: (date: IsoDate) => date },
};

/** Prefixes an apostrophe if a spreadsheet could read `note` as a formula, number or date. */
function escapeNote(note: string): string {
  return /^(\s*[=+\-@]|[\t\r]|[\s(.,€$]*\d)/.test(note) ? `'${note}` : note;
}

export function createStatementCsv(
  { t, language, formatPlainNumber }: Locale,
  lines: readonly StatementLine[],
): string {
  const { delimiter, formatDate } = DIALECTS[language];
  const fields = COLUMNS.map((column) => t(`export.columns.${column}`));
  const data = lines.map(({ kind, range, days, balance, note = '' }) => [
    t(`statement.lines.${kind}`),
    range ? formatDate(range.from) : '',
    range ? formatDate(range.to) : '',
    formatPlainNumber(days),
    formatPlainNumber(balance),
    escapeNote(note),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { delimiter })}\r\n`;
}
