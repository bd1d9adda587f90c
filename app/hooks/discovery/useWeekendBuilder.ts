import { useState } from 'react';
import { getAllScenarios } from '../../catalog/scenarios';
import {
  rankWeekendScenarios,
  WEEKEND_VARIANT_KINDS,
  type WeekendRequest,
} from '../../domain/discovery/weekend';
import { buildPlan } from '../../domain/plans/buildPlan';
import { useHomeCity } from './useHomeCity';
import { useLocalCalendar } from './useLocalCalendar';
import { useMatchProfile } from '../scenario/useMatchProfile';
import { useScope, useScopedItems } from './useScope';

/** The request starts from the latest quiz result. Changing it or the scope returns to the best proposal. */
export function useWeekendBuilder() {
  const profile = useMatchProfile();
  const home = useHomeCity();
  const { radiusKm } = useScope();
  const { month } = useLocalCalendar();
  const [request, setRequest] = useState<WeekendRequest>({
    archetypeId: profile?.result.primaryId ?? 'oldTownWeekend',
    energy: profile?.options.find(({ preferences }) => preferences?.energy)?.preferences?.energy ?? 'medium',
  });
  const { items, widerScope } = useScopedItems(
    rankWeekendScenarios(getAllScenarios(), request, { month, home }),
  );

  const listKey = [request.archetypeId, request.energy, home?.id, radiusKm].join();
  const [cursor, setCursor] = useState({ listKey, index: 0 });
  const proposalIndex = cursor.listKey === listKey ? cursor.index : 0;
  const scenario = items[proposalIndex];
  return {
    request,
    setRequest,
    proposal: scenario && { scenario, plan: buildPlan(scenario, WEEKEND_VARIANT_KINDS[request.energy]) },
    proposalIndex,
    proposalCount: items.length,
    widerScope,
    showNextProposal: () => setCursor({ listKey, index: (proposalIndex + 1) % items.length }),
  };
}
