import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS } from '../../constants/icons';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useStatusChange } from '../../hooks/trips/useStatusChange';
import { TRIP_STATUSES, type TripStatus } from '../../types/userData';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { PackingWarningDialog } from './PackingWarningDialog';

interface StatusStepperProps {
  tripId: string;
  status: TripStatus;
}

export function StatusStepper({ tripId, status }: StatusStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shownStatus, requestStatus, warning } = useStatusChange(tripId, status);
  const currentIndex = TRIP_STATUSES.indexOf(shownStatus);

  /** The connector at `index` leads into the status at `index`. */
  function getConnectorColor(index: number): string | undefined {
    if (index === 0 || index === TRIP_STATUSES.length) return undefined;
    return index <= currentIndex ? colors.progressFill : colors.track;
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('planning.status.label')} gap={0} style={styles.stepper}>
        {TRIP_STATUSES.map((option, index) => {
          const isCurrent = index === currentIndex;
          const isReached = index <= currentIndex;
          return (
            <PressableScale
              key={option}
              role="radio"
              aria-checked={isCurrent}
              hasHaptic
              onPress={() => requestStatus(option)}
              style={styles.option}
            >
              <Row gap={0}>
                <View style={[styles.connector, { backgroundColor: getConnectorColor(index) }]} />
                <View style={[styles.halo, isCurrent && { backgroundColor: colors.accentSoft }]}>
                  <View style={[styles.marker, { backgroundColor: colors.track }]}>
                    {isReached && <GradientFill name="primary" borderRadius={RADII.round} />}
                    <Icon
                      name={index < currentIndex ? 'checkmark' : STATUS_ICONS[option]}
                      size={16}
                      color={isReached ? 'onImage' : 'muted'}
                    />
                  </View>
                </View>
                <View style={[styles.connector, { backgroundColor: getConnectorColor(index + 1) }]} />
              </Row>
              <AppText
                preset={isCurrent ? 'badge' : 'caption'}
                color={isCurrent ? 'accent' : 'muted'}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t(`catalog.statuses.${option}`)}
              </AppText>
            </PressableScale>
          );
        })}
      </Row>
      {warning && <PackingWarningDialog {...warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'flex-start' },
  option: { flexGrow: 1, flexShrink: 1, minWidth: '22%', minHeight: TOUCH_TARGET_SIZE, gap: 2 },
  connector: { flex: 1, height: 3 },
  halo: { padding: 4, borderRadius: RADII.round },
  marker: {
    width: 32,
    height: 32,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
