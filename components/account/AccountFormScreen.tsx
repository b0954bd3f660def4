import type { ComponentProps, ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Account } from '@/lib/account/account';
import { calculateLedger } from '@/lib/account/ledger';
import { listYearChanges } from '@/lib/account/ledgerComparison';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useCommit } from '@/providers/useCommit';

import { ChangePreview } from './ChangePreview';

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
  const { t, formatChange } = useLocale();
  const { account, ledger, today } = useAccount();
  const commitChange = useCommit();
  const changes =
    applyChange && formProps.isDirty
      ? listYearChanges(
          ledger,
          calculateLedger(applyChange(account), today),
          account.profile.firstYear,
        )
      : null;
  const firstChange = changes?.[0];
  const balance = firstChange?.terms.find(({ name }) => name === 'remaining');

  return (
    <FormScreen
      {...formProps}
      onSave={applyChange && (() => commitChange(applyChange))}
      status={
        balance ? (
          <ValueRow
            label={t('account.remainingIn', { year: firstChange?.firstYear })}
            value={formatChange(balance.before, balance.after)}
          />
        ) : (
          status
        )
      }
    >
      {children}
      {changes && <ChangePreview changes={changes} />}
      {after}
    </FormScreen>
  );
}
