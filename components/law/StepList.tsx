import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { describeStep } from '@/lib/i18n/describeCalculation';
import { CITATIONS } from '@/lib/law/citations';
import type { Step } from '@/lib/law/derivation';
import { MIN_TARGET_SIZE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useAction } from '@/providers/useAction';

const StepRow = memo(function StepRow({ step }: { step: Step }): ReactNode {
  const { formula, reason } = describeStep(useLocale(), step);
  const openUrl = useAction(useServices().openUrl, { failure: 'link' });
  const { label, url } = CITATIONS[step.citation];
  const citation = (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.citation}>
      <Chip label={label} />
    </Touchable>
  );
  return <ListRow title={formula} subtitle={reason} trailing={citation} />;
}, isEqual);

/** The steps of a calculation. Each citation opens the official text. */
export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  citation: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
