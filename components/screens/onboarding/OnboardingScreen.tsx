import type { ReactNode } from 'react';

import { RestoreButton } from '@/components/exchange/RestoreButton';
import { DateInput, NumberInput } from '@/components/forms/FieldInput';
import { TermsInputs } from '@/components/profile/TermsInputs';
import { TwelfthsClauseInput } from '@/components/profile/TwelfthsClauseInput';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Hero } from '@/components/ui/Hero';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listProRataInputs } from '@/lib/account/proRataInput';
import { useData } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useCommitPreferences } from '@/providers/useCommit';

import { useOnboardingForm } from './useOnboardingForm';

export function OnboardingScreen(): ReactNode {
  const { t, language } = useLocale();
  const { commitChange } = useData();
  const form = useOnboardingForm();
  const { account, year } = form;
  const otherLanguage = language === 'de' ? 'en' : 'de';
  const savePreferences = useAction(useCommitPreferences());
  const saveAccount = useAction(async () => account && commitChange(() => account));

  return (
    <Screen
      title="Langfrei"
      isRoot
      actions={
        <Button
          label={t(`languages.${otherLanguage}`)}
          icon="globe"
          variant="plain"
          isCompact
          onPress={() => savePreferences({ language: otherLanguage })}
        />
      }
      footer={
        <>
          {!account && (
            <Hint>
              {t(form.termsFields.state ? 'input.incomplete' : 'onboarding.stateMissing')}
            </Hint>
          )}
          <Button label={t('onboarding.start')} isDisabled={!account} onPress={saveAccount} />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
            {t('law.notAdvice')}
          </Text>
        </>
      }
    >
      <Hero label={t('onboarding.welcome')} figure="1 → 4" headline={t('onboarding.headline')} />
      <TermsInputs fields={form.termsFields} />

      <Heading>{t('onboarding.optionalSection', { year })}</Heading>
      <NumberInput
        label={t('figures.carriedOver', { previousYear: year - 1 })}
        hint={t(
          form.isAfterDeadline ? 'onboarding.carriedAfterDeadlineHint' : 'onboarding.carriedHint',
        )}
        placeholder="0"
        field={form.carriedOver}
      />
      <NumberInput
        label={t('figures.usedBefore', { year })}
        hint={t('figures.usedBeforeHint')}
        placeholder="0"
        field={form.usedBefore}
      />
      {form.carryExpiry && <DateInput label={t('figures.deadlineDate')} field={form.carryExpiry} />}
      <DateInput
        label={t('inputs.startDate')}
        hint={t('onboarding.startDateHint')}
        field={form.startDate}
      />
      {account && (
        <TwelfthsClauseInput
          inputs={listProRataInputs(account.profile)}
          isChecked={form.twelfthsClause}
          onChange={form.setTwelfthsClause}
        />
      )}

      <Banner text={t('onboarding.privacy')} />
      <RestoreButton variant="plain" />
    </Screen>
  );
}
