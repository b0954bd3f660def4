import type { ReactNode } from 'react';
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

/** The receipt of a calculation. Each citation opens the official text. */
export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  const locale = useLocale();
  const openUrl = useAction(useServices().openUrl, { failure: 'link' });
  return (
    <ListGroup>
      {steps.map((step, index) => {
        const { formula, reason } = describeStep(locale, step);
        const { label, url } = CITATIONS[step.citation];
        const citation = (
          <Touchable role="link" onPress={() => openUrl(url)} style={styles.citation}>
            <Chip label={label} />
          </Touchable>
        );
        return <ListRow key={index} title={formula} subtitle={reason} trailing={citation} />;
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  citation: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
