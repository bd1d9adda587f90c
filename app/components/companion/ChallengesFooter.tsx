import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrip } from '../../hooks/trips/useTrip';
import { findChallenges } from '../../hooks/companion/useTripGuides';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';

export function ChallengesFooter({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = findChallenges(useTrip(tripId)?.challengeIds ?? []).length;
  return (
    <>
      <Column isFlexible gap={1}>
        <AppText preset="strong" aria-live="polite">
          {t('companion.challenges.pickedCount', { count })}
        </AppText>
        <AppText preset="caption" color="muted">
          {count === 0 ? t('companion.challenges.nonePicked') : t('companion.challenges.tickHint')}
        </AppText>
      </Column>
      <Button
        label={t('companion.trips.open')}
        onPress={() => navigation.navigate('TripDetail', { tripId }, { pop: true })}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '48%' },
});
