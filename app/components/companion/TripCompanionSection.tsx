import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findDayBagPreset } from '../../catalog/guides';
import { SPACING } from '../../constants/layout';
import { useTrip } from '../../hooks/trips/useTrip';
import { findChallenges } from '../../hooks/companion/useTripGuides';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { Column } from '../common/Stack';
import { DayBagCard } from './DayBagCard';
import { TripChallenges } from './TripChallenges';

/** The trip's day bag and micro challenges, or an invitation to pick each. */
export function TripCompanionSection({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  if (!trip) return null;

  const preset = trip.dayBagPresetId === null ? undefined : findDayBagPreset(trip.dayBagPresetId);
  const challenges = findChallenges(trip.challengeIds);
  const total = challenges.length;
  const checked = challenges.filter(({ id }) => trip.checkedChallengeIds.includes(id)).length;
  const openDayBag = () => navigation.navigate('DayBag', { tripId });
  const openChallenges = () => navigation.navigate('Challenges', { tripId });
  return (
    <Column gap={SPACING.stack}>
      <SectionTitle
        icon="bag-handle"
        title={t('companion.tools.dayBag')}
        detail={preset && t('companion.dayBag.itemCount', { count: preset.itemIds.length })}
      />
      {preset ? (
        <DayBagCard preset={preset}>
          <Button label={t('companion.dayBag.change')} variant="soft" isCompact onPress={openDayBag} />
        </DayBagCard>
      ) : (
        <Card isSmall>
          <ListRow
            icon="bag-add"
            tone="link"
            title={t('companion.dayBag.invitationTitle')}
            subtitle={t('companion.dayBag.invitationMessage')}
            onPress={openDayBag}
          />
        </Card>
      )}
      <SectionTitle
        icon="trail-sign"
        title={t('companion.tools.challenges')}
        detail={total > 0 ? t('companion.challenges.progress', { checked, total }) : undefined}
      />
      {total > 0 ? (
        <TripChallenges
          tripId={tripId}
          challenges={challenges}
          checkedCount={checked}
          onEdit={openChallenges}
        />
      ) : (
        <Card isSmall>
          <ListRow
            icon="sparkles"
            tone="warning"
            title={t('companion.challenges.invitationTitle')}
            subtitle={t('companion.hints.challenges')}
            onPress={openChallenges}
          />
        </Card>
      )}
    </Column>
  );
}
