import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MicroChallenge, MicroChallengeId } from '../../catalog/guides';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useChallengeChecked } from '../../hooks/useTripGuides';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CheckMark } from '../common/CheckMark';
import { PressableScale } from '../common/PressableScale';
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
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      hasHaptic
      onPress={() => setIsChecked(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <AppText color={isChecked ? 'muted' : 'text'} style={[styles.text, isChecked && styles.checkedText]}>
        {t(`guides.microChallenges.${challengeId}`)}
      </AppText>
    </PressableScale>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, minHeight: TOUCH_TARGET_SIZE },
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
});
