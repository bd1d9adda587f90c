import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

/** Looks like a search field, and opens the Search screen. */
export function SearchLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate('Search')} style={[useCardStyle(true), styles.link]}>
      <Icon name="search" color="muted" />
      <AppText preset="input" color="muted" style={styles.label}>
        {t('discovery.search.placeholder')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  label: { flex: 1 },
});
