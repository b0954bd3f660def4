import type { ComponentProps, ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { updateProfile, type Account } from '@/lib/account/account';
import { calculateLedger } from '@/lib/account/ledger';
import { listYearChanges } from '@/lib/account/ledgerComparison';
import { getYear } from '@/lib/calendar/dates';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

import { BalanceChange, ChangePreview } from './ChangePreview';

interface Props extends Pick<
  ComponentProps<typeof FormScreen>,
  'title' | 'isDirty' | 'status' | 'children'
> {
  /** Null while the form is invalid. */
  applyChange: ((account: Account) => Account) | null;
  /** Shown below the preview. */
  after?: ReactNode;
}

/** A form that changes the account and shows the effect on the balances before saving. */
export function AccountFormScreen({
  applyChange,
  after,
  status,
  children,
  ...formProps
}: Props): ReactNode {
  const { account, ledger, today } = useAccount();
  const { t } = useLocale();
  const commitWithUndo = useUndoableCommit();
  const revertChange = ({ profile }: Account): Account =>
    updateProfile(account, { adConsent: profile.adConsent });
  const draftLedger =
    applyChange && formProps.isDirty ? calculateLedger(applyChange(account), today) : null;
  const changes = draftLedger && listYearChanges(ledger, draftLedger, account.profile.firstYear);
  const mainChange = changes?.find(({ lastYear }) => lastYear >= getYear(today)) ?? changes?.[0];

  return (
    <FormScreen
      {...formProps}
      onSave={
        applyChange &&
        (() => commitWithUndo({ text: t('common.saved'), applyChange, revertChange }))
      }
      status={mainChange ? <BalanceChange change={mainChange} /> : status}
    >
      {children}
      {changes && <ChangePreview changes={changes} />}
      {after}
    </FormScreen>
  );
}
