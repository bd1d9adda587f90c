import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useScenarioMatch } from '../../hooks/scenario/useScenarioMatch';
import type { Scenario } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProgressRing } from '../common/ProgressRing';
import { SectionTitle } from '../common/SectionTitle';
import { Column, Row } from '../common/Stack';

export function ScenarioOverview({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useLanguage();
  const { summary } = useCatalogText().getScenarioText(scenario);
  const { score, reason } = useScenarioMatch(scenario);
  return (
    <>
      <Row gap={SPACING.stack}>
        <Column isFlexible gap={SPACING.xs}>
          <SectionTitle
            icon={reason ? 'sparkles' : 'compass'}
            title={reason ? t('scenario.whyItFits') : t('scenario.about')}
          />
          <AppText color={reason ? 'muted' : 'text'} style={styles.inset}>
            {reason || summary}
          </AppText>
        </Column>
        {score !== null && (
          <ProgressRing
            size="medium"
            value={score}
            color={colors.progressFill}
            caption={t('scenario.matchCaption')}
            accessibilityLabel={t('scenario.match', { percent: formatPercent(score) })}
          />
        )}
      </Row>
      {reason !== '' && (
        <AppText preset="quote" style={styles.inset}>
          {summary}
        </AppText>
      )}
      <Row isWrapping gap={SPACING.xs}>
        <Badge tone="accent" icon="time" label={t('catalog.dayCount', { count: scenario.idealDayCount })} />
        <Badge tone="link" icon="people" label={t(`catalog.crowds.${scenario.crowd}`)} />
        <Badge tone="warning" icon="footsteps" label={t(`catalog.energies.${scenario.energy}`)} />
        {scenario.familyFriendly && (
          <Badge tone="success" icon="balloon" label={t('catalog.familyFriendly')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xxs },
});
