import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { TripAudit } from '../../domain/preparation/audit';
import { READINESS_WEIGHTS } from '../../domain/trips/readiness';
import { useReadiness } from '../../hooks/trips/useTrip';
import type { Trip } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { ProgressRing } from '../common/ProgressRing';
import { Column, Row } from '../common/Stack';

interface ReadinessCardProps {
  trip: Trip;
  points: TripAudit['points'];
}

const DISPLAYED_PARTS = ['packing', 'documents', 'budget', 'startDate'] as const;

export function ReadinessCard({ trip, points }: ReadinessCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const readiness = useReadiness(trip);
  return (
    <Card style={styles.card}>
      <ProgressRing
        size="large"
        value={readiness}
        caption={t('preparation.ready')}
        accessibilityLabel={t('board.readiness', { value: readiness })}
      />
      <Column isFlexible gap={SPACING.xs}>
        {DISPLAYED_PARTS.map((part) => (
          <Column key={part} accessible gap={2}>
            <Row isWrapping gap={0} style={styles.labels}>
              <AppText preset="badge">{t(`preparation.parts.${part}`)}</AppText>
              <AppText preset="caption" color="muted">
                {t('preparation.valueOfTotal', { value: points[part], total: READINESS_WEIGHTS[part] })}
              </AppText>
            </Row>
            <ProgressBar
              fraction={points[part] / READINESS_WEIGHTS[part]}
              color={points[part] === READINESS_WEIGHTS[part] ? colors.successFill : undefined}
            />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  labels: { justifyContent: 'space-between', columnGap: SPACING.sm },
});
