import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { POINT_CATEGORY_ICONS, TIME_OF_DAY_ICONS, type IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useStepText } from '../../hooks/plan/useStepText';
import type { PlanStep, TimeOfDay } from '../../types/plan';
import type { TripStep } from '../../types/userData';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

interface StepRowProps {
  scenarioId: string;
  step: PlanStep | TripStep;
  /** The last step of a day has no connector line. */
  isLast: boolean;
  /** Replaces the step's icon. */
  leading?: ReactNode;
  isChecked?: boolean;
  /** Shows only the heading and the time of day. */
  isCompact?: boolean;
}

const TIME_OF_DAY_TONES: Record<TimeOfDay, Tone> = {
  dawn: 'warning',
  morning: 'warning',
  midday: 'success',
  afternoon: 'link',
  dusk: 'accent',
  evening: 'accent',
};

function getStepIcon({ heading, timeOfDay }: PlanStep | TripStep): IconName {
  if (heading.kind === 'point') return POINT_CATEGORY_ICONS[heading.category];
  return heading.kind === 'dish' ? 'restaurant' : TIME_OF_DAY_ICONS[timeOfDay];
}

export function StepRow({ scenarioId, step, isLast, leading, isChecked, isCompact }: StepRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { heading, alternateName, description } = useStepText(scenarioId)(step);
  return (
    <Row gap={SPACING.stack} style={styles.row}>
      <View style={styles.rail}>
        {leading ?? <IconTile icon={getStepIcon(step)} tone={TIME_OF_DAY_TONES[step.timeOfDay]} size={36} />}
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.track }]} />}
      </View>
      <Column isFlexible gap={1} style={!isLast && styles.spaced}>
        <Row style={styles.headingRow}>
          <AppText
            preset="strong"
            color={isChecked ? 'muted' : 'text'}
            style={[styles.heading, isChecked && styles.checked]}
          >
            {heading}
          </AppText>
          <AppText preset="caption" color="muted" maxFontSizeMultiplier={1.3} style={styles.time}>
            {t(`catalog.timesOfDay.${step.timeOfDay}`)}
          </AppText>
        </Row>
        {alternateName && !isCompact && (
          <AppText preset="caption" color="link" style={styles.alternateName}>
            {alternateName}
          </AppText>
        )}
        {description !== '' && !isCompact && (
          <AppText color="muted" style={styles.description}>
            {description}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xxs, borderRadius: 1 },
  spaced: { paddingBottom: SPACING.gutter },
  headingRow: { alignItems: 'flex-start' },
  heading: { flex: 1 },
  checked: { textDecorationLine: 'line-through' },
  // A name in a right-to-left script still starts under its heading.
  alternateName: { alignSelf: 'flex-start' },
  time: { paddingTop: 2 },
  description: { fontSize: 13, lineHeight: 18 },
});
