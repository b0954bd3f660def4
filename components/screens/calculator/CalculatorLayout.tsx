import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { CalculationHero } from '@/components/law/CalculationHero';
import { Explanation } from '@/components/law/Explanation';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeOutput } from '@/lib/i18n/describeCalculation';
import type { Calculation, CalculationInputs, CalculationKind } from '@/lib/law/calculationResult';
import type { Derivation } from '@/lib/law/derivation';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useAction } from '@/providers/useAction';
import { useRecordList } from '@/providers/useRecordList';

interface Props extends PropsWithChildren {
  kind: CalculationKind;
  inputs: CalculationInputs;
  /** Null while the input is incomplete or invalid. */
  result: Derivation | null;
  detail: string | null;
}

/** The live result, the form in `children`, the steps and the save action. */
export function CalculatorLayout({ kind, inputs, result, detail, children }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { createId, getNow } = useServices();
  const { saveItem } = useRecordList('results');
  const { showToast } = useToastActions();
  const [savedInputsKey, setSavedInputsKey] = useState('');
  const inputsKey = JSON.stringify(inputs);
  const isSaved = inputsKey === savedInputsKey;
  const calculation: Calculation | null = result && {
    kind,
    inputs,
    output: result.value,
    steps: result.steps,
    notices: result.notices,
  };

  const saveResult = useAction(async () => {
    if (!calculation) return;
    await saveItem({ ...calculation, id: createId(), createdAt: getNow().toISOString() });
    setSavedInputsKey(inputsKey);
    showToast({ text: t('results.saved') });
  });

  return (
    <Screen
      title={t(`calculators.${kind}.title`)}
      actions={
        calculation && (
          <IconButton
            icon="share"
            label={t('calculators.share')}
            onPress={() => navigation.navigate('CalculationText', { calculation })}
          />
        )
      }
      footer={
        calculation && (
          <Row gap="lg" wraps>
            <Text variant="heading" maxFontSizeMultiplier={1.3} isTabular>
              {describeOutput(locale, calculation)}
            </Text>
            <Button
              label={t(isSaved ? 'results.isSaved' : 'results.save')}
              isDisabled={isSaved}
              onPress={saveResult}
              fills
            />
          </Row>
        )
      }
    >
      <CalculationHero
        label={t(`calculators.${kind}.result`, { year: inputs.year })}
        calculation={calculation}
        detail={detail ?? undefined}
      />
      {children}
      {result && <Explanation derivation={result} />}
    </Screen>
  );
}
