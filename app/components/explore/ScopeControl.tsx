import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import { useHomeCity } from '../../hooks/discovery/useHomeCity';
import { useScope, useSetRadius } from '../../hooks/discovery/useScope';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { NEAR_HOME_RADII_KM, type Settings } from '../../types/userData';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column, Row } from '../common/Stack';

/** "Anywhere / Near home" and the radius. The choice is a setting, so every list shares it. */
export function ScopeControl() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText } = useCatalogText();
  const { formatDistance } = useDistanceText();
  const home = useHomeCity();
  const { radiusKm } = useScope();
  const setRadius = useSetRadius();
  const updateSettings = useUpdateSettings();
  const cityName = home ? getContentText('cities', home.id) : '';

  function selectScope(scope: Settings['scope']) {
    if (home) void updateSettings({ scope });
    else if (scope === 'nearHome') navigation.navigate('HomeCity', { shouldEnableNearHome: true });
  }

  return (
    <Column gap={SPACING.sm}>
      <SegmentedControl<Settings['scope']>
        selectedValue={radiusKm === null ? 'anywhere' : 'nearHome'}
        onSelect={selectScope}
        segments={[
          { value: 'anywhere', label: t('discovery.scope.anywhere'), icon: 'earth' },
          { value: 'nearHome', label: t('discovery.scope.nearHome'), icon: 'home' },
        ]}
      />
      {radiusKm !== null && (
        <Row isWrapping gap={SPACING.xs}>
          <Row role="radiogroup" isWrapping gap={SPACING.xs} style={styles.radii}>
            {NEAR_HOME_RADII_KM.map((optionKm) => (
              <Chip
                key={optionKm}
                label={formatDistance(optionKm)}
                isSelected={optionKm === radiusKm}
                onPress={() => setRadius(optionKm)}
                style={styles.radius}
              />
            ))}
          </Row>
          <Button
            isCompact
            variant="soft"
            icon="location"
            label={cityName}
            accessibilityLabel={t('discovery.scope.changeCity', { city: cityName })}
            onPress={() => navigation.navigate('HomeCity')}
            style={styles.city}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  radii: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  radius: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  city: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
