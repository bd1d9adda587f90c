import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMERGENCY_SERVICES, getCountry } from '../../catalog/countries';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

export function EmergencyNumbers({ countryCode }: { countryCode: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { emergencyNumbers } = getCountry(countryCode);
  const { general, police, ambulance, fire } = emergencyNumbers;
  const coversEveryService = Boolean(general ?? (police && ambulance && fire));
  return (
    <Column gap={SPACING.sm} style={[styles.panel, { backgroundColor: colors.accentSoft }]}>
      <Row gap={SPACING.xs}>
        <Icon name="call" size={14} color="accent" />
        <AppText preset="overline" color="accent" style={styles.title}>
          {t('companion.culture.emergency')}
        </AppText>
      </Row>
      <Row isWrapping gap={SPACING.stack}>
        {EMERGENCY_SERVICES.filter((service) => emergencyNumbers[service]).map((service) => (
          <Column
            key={service}
            accessible
            role="group"
            aria-label={`${t(`companion.culture.services.${service}`)}: ${emergencyNumbers[service]}`}
            style={styles.service}
          >
            <AppText preset="title" color="accent">
              {emergencyNumbers[service]}
            </AppText>
            <AppText preset="label">{t(`companion.culture.services.${service}`)}</AppText>
          </Column>
        ))}
      </Row>
      <AppText preset="caption" color="muted">
        {coversEveryService ? t('companion.culture.confirmNumbers') : t('companion.culture.missingNumbers')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: RADII.button },
  title: { flex: 1 },
  service: { flexGrow: 1, maxWidth: '100%' },
});
