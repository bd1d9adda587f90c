import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MicroChallenge } from '../../catalog/guides';
import { ARCHETYPE_COLORS } from '../../constants/colors';
import { ARCHETYPE_ICONS } from '../../constants/icons';
import { useTheme } from '../../contexts/ThemeContext';
import { useArchetypeColor } from '../../hooks/useArchetypeColor';
import { useChallengeAttached } from '../../hooks/companion/useTripGuides';
import { AppText } from '../common/AppText';
import { Card, useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';

interface ChallengeCardProps {
  challenge: MicroChallenge;
}

function ChallengeContent({ challenge }: ChallengeCardProps) {
  const { t } = useTranslation();
  const [archetypeId] = challenge.archetypeIds;
  const archetypeColor = useArchetypeColor(archetypeId);
  return (
    <>
      <IconTile
        icon={ARCHETYPE_ICONS[archetypeId]}
        size={44}
        fillColor={ARCHETYPE_COLORS[archetypeId].light}
      />
      <Column isFlexible gap={2}>
        <AppText preset="badge" style={{ color: archetypeColor }}>
          {t(`catalog.archetypes.${archetypeId}`)}
        </AppText>
        <AppText>{t(`guides.microChallenges.${challenge.id}`)}</AppText>
      </Column>
    </>
  );
}

/** Read-only, for a user who has no trip. */
export function ChallengeCard({ challenge }: ChallengeCardProps) {
  return (
    <Card accessible style={styles.card}>
      <ChallengeContent challenge={challenge} />
    </Card>
  );
}

/** A press attaches the challenge to the trip, or detaches it. */
export function ChallengeOption({ challenge, tripId }: ChallengeCardProps & { tripId: string }) {
  const { colors } = useTheme();
  const [isAttached, setIsAttached] = useChallengeAttached(tripId, challenge.id);
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isAttached}
      hasHaptic
      onPress={() => setIsAttached(!isAttached)}
      style={[useCardStyle(), styles.card, isAttached && { borderColor: colors.progressFill }]}
    >
      <ChallengeContent challenge={challenge} />
      <Icon
        name={isAttached ? 'checkmark-circle' : 'add-circle-outline'}
        size={28}
        color={isAttached ? 'progressFill' : 'outline'}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14, borderWidth: 1.5 },
});
