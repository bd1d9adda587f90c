import { useTranslation } from 'react-i18next';
import type { MatchProfile } from '../../domain/matching';
import { roundShares } from '../../domain/quiz';
import { getTipIds } from '../../domain/tips';
import { FadeIn } from '../common/FadeIn';
import { ArchetypeShareRow } from './ArchetypeShareRow';
import { TipCarousel } from './TipCarousel';

export function MoodSummary({ profile }: { profile: MatchProfile }) {
  const { t } = useTranslation();
  const { scores, primaryId, secondaryId } = profile.result;
  const shares = roundShares(scores);
  return (
    <>
      <FadeIn>
        <ArchetypeShareRow
          archetypeId={primaryId}
          label={t('results.primaryMood')}
          share={shares[primaryId]}
        />
      </FadeIn>
      {secondaryId && (
        <FadeIn index={1}>
          <ArchetypeShareRow
            archetypeId={secondaryId}
            label={t('results.secondaryMood')}
            share={shares[secondaryId]}
          />
        </FadeIn>
      )}
      <FadeIn index={2}>
        <TipCarousel tipIds={getTipIds(profile)} />
      </FadeIn>
    </>
  );
}
