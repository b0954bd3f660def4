import { getBreakKey, type Break } from './breaks';
import { compareBridges } from './bridges';

/**
 * Bridges that contain the same occasions, best first. A bridge without one forms its own group.
 */
export interface BridgeGroup {
  key: string;
  hasOccasion: boolean;
  bridges: Break[];
}

/** Groups with an occasion come first; each part is ranked by its groups' best bridges. */
export function compareBridgeGroups(a: BridgeGroup, b: BridgeGroup): number {
  return (
    Number(b.hasOccasion) - Number(a.hasOccasion) || compareBridges(a.bridges[0], b.bridges[0])
  );
}

export function groupBridges(rankedBridges: readonly Break[]): BridgeGroup[] {
  const groups = new Map<string, BridgeGroup>();
  for (const bridge of rankedBridges) {
    const hasOccasion = bridge.occasions.length > 0;
    const key = hasOccasion ? bridge.occasions.map(({ date }) => date).join() : getBreakKey(bridge);
    const group = groups.get(key) ?? { key, hasOccasion, bridges: [] };
    group.bridges.push(bridge);
    groups.set(key, group);
  }
  return [...groups.values()].sort(compareBridgeGroups);
}
