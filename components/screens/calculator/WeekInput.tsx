import { memo, type ReactNode } from 'react';

import { Segmented } from '@/components/ui/Segmented';

const OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: String(value) }));

interface Props {
  label: string;
  value: number;
  onChange: (daysPerWeek: number) => void;
}

export const WeekInput = memo(function WeekInput(props: Props): ReactNode {
  return <Segmented {...props} options={OPTIONS} />;
});
