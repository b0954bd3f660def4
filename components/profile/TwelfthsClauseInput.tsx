import type { ReactNode } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import type { ProRataInput } from '@/lib/law/proRata';
import { isTwelfthsClauseRelevant } from '@/lib/law/proRataAdvice';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  /** The question is shown only if the clause changes the result of one of these. */
  inputs: readonly ProRataInput[];
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function TwelfthsClauseInput({ inputs, ...checkboxProps }: Props): ReactNode {
  const { t } = useLocale();
  return (
    inputs.some(isTwelfthsClauseRelevant) && (
      <Checkbox
        label={t('profile.twelfthsClause')}
        hint={t('profile.twelfthsClauseHint')}
        {...checkboxProps}
      />
    )
  );
}
