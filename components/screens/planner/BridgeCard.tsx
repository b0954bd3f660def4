import { memo, useState, type ReactNode } from 'react';

import { BreakCard } from '@/components/calendar/BreakCard';
import { toggleItem } from '@/components/forms/toggleItem';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Column';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { getBreakKey, getLeaveRange, type Break } from '@/lib/planner/breaks';
import { useLocale } from '@/providers/LanguageProvider';

import type { BridgeRow } from './useBridgeRows';

interface Props {
  row: BridgeRow;
  /** Keys of the bridges chosen for a scenario. */
  selectedKeys: readonly string[];
  onChangeSelection: (keys: string[]) => void;
  onBook: (row: BridgeRow, bridge: Break) => void;
}

export const BridgeCard = memo(function BridgeCard({
  row,
  selectedKeys,
  onChangeSelection,
  onBook,
}: Props): ReactNode {
  const { t, formatRange } = useLocale();
  const [shownKey, setShownKey] = useState(() =>
    row.bridges.map(getBreakKey).find((key) => selectedKeys.includes(key)),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const bridge =
    row.bookedBridge ??
    row.bridges.find((item) => getBreakKey(item) === shownKey) ??
    row.bridges[0];
  const key = getBreakKey(bridge);
  const leaveDates = formatRange(getLeaveRange(bridge));
  const isBooked = row.bookedBridge !== undefined;

  function showBridge(nextKey: string): void {
    setShownKey(nextKey);
    onChangeSelection(
      selectedKeys.map((selectedKey) => (selectedKey === key ? nextKey : selectedKey)),
    );
  }

  return (
    <BreakCard item={bridge}>
      <Column gap="none">
        <Row gap="lg" wraps>
          <Button
            label={t(isBooked ? 'planner.isBooked' : 'planner.book')}
            context={leaveDates}
            icon={isBooked ? 'check' : undefined}
            isDisabled={isBooked}
            onPress={() => onBook(row, bridge)}
            fills
          />
          {!isBooked && (
            <Checkbox
              label={t('planner.select')}
              context={leaveDates}
              isChecked={selectedKeys.includes(key)}
              onChange={() => onChangeSelection(toggleItem(selectedKeys, key))}
            />
          )}
        </Row>
        {!isBooked && row.bridges.length > 1 && (
          <LinkButton
            label={
              isExpanded
                ? t('planner.hideLengths')
                : t('planner.otherLengths', { count: row.bridges.length - 1 })
            }
            context={leaveDates}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {!isBooked &&
          isExpanded &&
          row.bridges.map((item) => (
            <Checkbox
              key={getBreakKey(item)}
              role="radio"
              label={t('planner.trade', { count: item.cost, daysOff: item.daysOff })}
              hint={formatRange(item)}
              isChecked={item === bridge}
              onChange={() => showBridge(getBreakKey(item))}
            />
          ))}
      </Column>
    </BreakCard>
  );
});
