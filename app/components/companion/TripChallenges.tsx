import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MicroChallenge, MicroChallengeId } from '../../catalog/guides';
import { useChallengeChecked } from '../../hooks/companion/useTripGuides';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Checkbox } from '../common/Checkbox';
import { ProgressBar } from '../common/ProgressBar';

interface TripChallengesProps {
  tripId: string;
  challenges: MicroChallenge[];
  checkedCount: number;
  onEdit: () => void;
}

function ChallengeRow({ tripId, challengeId }: { tripId: string; challengeId: MicroChallengeId }) {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useChallengeChecked(tripId, challengeId);
  return (
    <Checkbox isChecked={isChecked} onChange={setIsChecked}>
      <AppText color={isChecked ? 'muted' : 'text'} style={[styles.text, isChecked && styles.checkedText]}>
        {t(`guides.microChallenges.${challengeId}`)}
      </AppText>
    </Checkbox>
  );
}

export function TripChallenges({ tripId, challenges, checkedCount, onEdit }: TripChallengesProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <ProgressBar fraction={checkedCount / challenges.length} />
      {challenges.map(({ id }) => (
        <ChallengeRow key={id} tripId={tripId} challengeId={id} />
      ))}
      <Button label={t('companion.challenges.edit')} variant="soft" isCompact onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
});
