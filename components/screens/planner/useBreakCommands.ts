import { useEntryCommands } from '@/components/account/useEntryCommands';
import { useFeatureGate } from '@/components/premium/useFeatureGate';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { createBreakEntries } from '@/lib/planner/booking';
import type { Break } from '@/lib/planner/breaks';
import { createScenario } from '@/lib/planner/scenario';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/ServicesProvider';

interface BreakCommands {
  createEntries: (breaks: readonly Break[]) => LeaveEntry[];
  bookBreaks: (breaks: readonly Break[]) => Promise<void>;
  /** Opens the form that names the scenario, by way of the paywall if necessary. */
  saveAsScenario: (breaks: readonly Break[], budget: number) => void;
  areScenariosLocked: boolean;
}

export function useBreakCommands(): BreakCommands {
  const { createId, getNow } = useServices();
  const { calendar, entries } = useAccount();
  const { bookEntries } = useEntryCommands();
  const { isLocked, openDestination } = useFeatureGate('scenarios');
  const createEntries = (breaks: readonly Break[]): LeaveEntry[] =>
    createBreakEntries(calendar, breaks, entries, createId);

  return {
    createEntries,
    bookBreaks: (breaks) => bookEntries(createEntries(breaks)),
    saveAsScenario(breaks, budget) {
      const scenario = createScenario({
        id: createId(),
        name: '',
        budget,
        createdAt: getNow().toISOString(),
        entries: createEntries(breaks),
      });
      openDestination({ name: 'ScenarioName', params: { scenario } });
    },
    areScenariosLocked: isLocked,
  };
}
