import type { Locale } from './i18n';
import type { EntryProblem } from '../account/entryProblem';

export function describeEntryProblem({ t, formatRange }: Locale, problem: EntryProblem): string {
  if (problem.id !== 'overlap') return t(`entry.problems.${problem.id}`);
  const { conflict } = problem;
  const entry = conflict.note
    ? `${formatRange(conflict)} (${conflict.note})`
    : formatRange(conflict);
  return t('entry.problems.overlap', { entry });
}
