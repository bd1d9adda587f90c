import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayBagPresetId } from '../../catalog/guides';
import { useDayBagAttached } from '../../hooks/companion/useTripGuides';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

interface DayBagActionProps {
  tripId: string;
  presetId: DayBagPresetId;
}

export function DayBagAction({ tripId, presetId }: DayBagActionProps) {
  const { t } = useTranslation();
  const [isAttached, setIsAttached] = useDayBagAttached(tripId, presetId);
  const title = t(`guides.dayBagPresets.${presetId}.title`);
  if (!isAttached) {
    return (
      <Button
        label={t('companion.dayBag.attach')}
        accessibilityLabel={t('companion.dayBag.attachLabel', { title })}
        icon="bag-add"
        isCompact
        onPress={() => setIsAttached(true)}
      />
    );
  }
  return (
    <Row>
      <Icon name="checkmark-circle" size={24} color="successFill" />
      <AppText preset="strong" color="success" style={styles.status}>
        {t('companion.dayBag.attached')}
      </AppText>
      <Button
        label={t('companion.dayBag.remove')}
        accessibilityLabel={t('companion.dayBag.removeLabel', { title })}
        variant="neutral"
        isCompact
        onPress={() => setIsAttached(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
