import { useTranslation } from 'react-i18next';
import { getMatchScore } from '../../domain/matching';
import { getReasonIds } from '../../domain/reasons';
import type { Scenario } from '../../types/catalog';
import { useCatalogText } from '../useCatalogText';
import { useMatchProfile } from './useMatchProfile';

interface ScenarioMatch {
  /** Null before the first quiz. */
  score: number | null;
  /** Empty before the first quiz, and when the destination has nothing that the answers asked for. */
  reason: string;
}

export function useScenarioMatch(scenario: Scenario): ScenarioMatch {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  const profile = useMatchProfile();
  if (!profile) return { score: null, reason: '' };

  const sentences = getReasonIds(scenario, profile.options).map((reasonId) =>
    getContentText('reasons', reasonId),
  );
  return {
    score: getMatchScore(scenario, profile.result),
    reason: sentences.join(t('common.sentenceSeparator')),
  };
}
