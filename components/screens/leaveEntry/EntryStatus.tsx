import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { LIVE_REGION, useAnnouncement } from '@/components/ui/useAnnouncement';
import { countChargedDays } from '@/lib/account/entryCost';
import type { EntryProblem } from '@/lib/account/entryProblem';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { describeEntryProblem } from '@/lib/i18n/describeEntryProblem';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  entry: LeaveEntry | null;
  problem: EntryProblem | null;
  warning: string;
}

/** The live count, or the reason why the entry cannot be saved. */
export function EntryStatus({ entry, problem, warning }: Props): ReactNode {
  const locale = useLocale();
  const { calendar } = useAccount();
  const countText =
    entry && !problem
      ? locale.t('entry.workingDays', { count: countChargedDays(calendar, entry) })
      : '';
  useAnnouncement(`${countText} ${warning}`.trim());

  return (
    <View aria-live={LIVE_REGION}>
      {!entry && <Hint>{locale.t('entry.pickDates')}</Hint>}
      {problem && <ErrorText>{describeEntryProblem(locale, problem)}</ErrorText>}
      {countText ? <Text variant="heading">{countText}</Text> : null}
      {warning ? (
        <Text variant="smallStrong" color="onWarning">
          {warning}
        </Text>
      ) : null}
    </View>
  );
}
