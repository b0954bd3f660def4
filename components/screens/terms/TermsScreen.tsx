import { useState, type ReactNode } from 'react';

import { findChangeInForce } from '@/lib/calendar/workPattern';
import { useAccount } from '@/providers/AccountProvider';

import { TermsForm } from './TermsForm';

/** Edits the terms of one period: by default those in force today. */
export function TermsScreen(): ReactNode {
  const { profile, today } = useAccount();
  const [date, setDate] = useState(today);
  const periodKey = findChangeInForce(profile.changes, date)?.from ?? 'initial';
  return <TermsForm key={periodKey} date={date} onSelectDate={setDate} />;
}
