import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../constants/layout';
import type { ArchetypePattern } from '../../../domain/journal/insights';
import type { ArchetypeId } from '../../../types/catalog';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Column } from '../../common/Stack';
import { PatternRow } from './PatternRow';

interface PatternsCardProps {
  repeatPatterns: ArchetypePattern[];
  avoidPatterns: ArchetypePattern[];
  onOpenIdeas: (archetypeId: ArchetypeId) => void;
}

export function PatternsCard({ repeatPatterns, avoidPatterns, onOpenIdeas }: PatternsCardProps) {
  const { t } = useTranslation();
  const maxEntryCount = Math.max(
    ...[...repeatPatterns, ...avoidPatterns].map((pattern) => pattern.entryCount),
  );
  return (
    <Card>
      <Column gap={SPACING.xs}>
        <AppText preset="overline" color="success" role="heading">
          {t('journal.insights.repeatTitle')}
        </AppText>
        {repeatPatterns.map((pattern) => (
          <PatternRow
            key={pattern.archetypeId}
            pattern={pattern}
            maxEntryCount={maxEntryCount}
            onPress={() => onOpenIdeas(pattern.archetypeId)}
          />
        ))}
        {repeatPatterns.length === 0 && <AppText color="muted">{t('journal.insights.repeatEmpty')}</AppText>}
      </Column>
      <Divider />
      <Column gap={SPACING.xs}>
        <AppText preset="overline" color="warning" role="heading">
          {t('journal.insights.avoidTitle')}
        </AppText>
        {avoidPatterns.map((pattern) => (
          <PatternRow key={pattern.archetypeId} pattern={pattern} maxEntryCount={maxEntryCount} />
        ))}
        {avoidPatterns.length === 0 && <AppText color="muted">{t('journal.insights.avoidEmpty')}</AppText>}
      </Column>
    </Card>
  );
}
