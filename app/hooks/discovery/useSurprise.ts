import { useState } from 'react';
import { getAllScenarios } from '../../catalog/scenarios';
import { useServices } from '../../contexts/ServicesContext';
import { drawScenario, type SurpriseDraw } from '../../domain/discovery/surprise';
import { useMatchProfile } from '../scenario/useMatchProfile';
import { useScopedItems } from './useScope';

export function useSurprise() {
  const { getRandom } = useServices();
  const profile = useMatchProfile();
  const { items, widerScope } = useScopedItems(getAllScenarios());
  const [draw, setDraw] = useState<SurpriseDraw>(() => ({
    randomValue: getRandom(),
    previousScenarioId: null,
  }));
  const scenario = drawScenario(items, profile?.result ?? null, draw);
  return {
    scenario,
    widerScope,
    hasAnother: items.length > 1,
    drawAnother: () => setDraw({ randomValue: getRandom(), previousScenarioId: scenario?.id ?? null }),
  };
}
