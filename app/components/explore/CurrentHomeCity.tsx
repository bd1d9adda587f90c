import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HomeCity } from '../../catalog/homeCities';
import { useShowToast } from '../../contexts/ToastContext';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Stack';

interface CurrentHomeCityProps {
  city: HomeCity;
}

export function CurrentHomeCity({ city }: CurrentHomeCityProps) {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  async function clearCity() {
    if (await updateSettings({ homeCityId: null, scope: 'anywhere' })) {
      showToast({ message: t('discovery.homeCity.cleared') });
    }
  }

  return (
    <Card style={styles.card}>
      <IconTile icon="home" size={48} gradient="primary" />
      <Column isFlexible gap={2}>
        <AppText preset="overline" color="accent">
          {t('discovery.homeCity.current')}
        </AppText>
        <AppText preset="heading">{getContentText('cities', city.id)}</AppText>
      </Column>
      <Button
        isCompact
        variant="soft"
        label={t('discovery.homeCity.clear')}
        accessibilityLabel={t('discovery.homeCity.clearLabel')}
        onPress={clearCity}
        style={styles.clear}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  clear: { maxWidth: '40%' },
});
