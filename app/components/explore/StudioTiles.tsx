import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OVERLAY_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { IconTile } from '../common/IconTile';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';

const STUDIOS = [
  { id: 'filters', routeName: 'FilterStudio', icon: 'options', gradient: 'primary' },
  { id: 'seasons', routeName: 'SeasonalStudio', icon: 'partly-sunny', gradient: 'secondary' },
  { id: 'weekend', routeName: 'WeekendBuilder', icon: 'calendar', gradient: 'teal' },
] as const;

export function StudioTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping style={styles.row}>
      {STUDIOS.map(({ id, routeName, icon, gradient }) => (
        <PressableScale key={id} hasHaptic onPress={() => navigation.navigate(routeName)} style={styles.tile}>
          <GradientFill name={gradient} borderRadius={RADII.button} />
          <IconTile icon={icon} size={36} fillColor={OVERLAY_COLORS.highlight} />
          <AppText preset="strong" color="onImage" style={styles.title}>
            {t(`discovery.explore.${id}`)}
          </AppText>
          <AppText preset="caption" color="onImage">
            {t(`discovery.explore.${id}Hint`)}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // Tiles are as wide as their text, so a long or enlarged label moves a tile to the next row.
  tile: { flexGrow: 1, maxWidth: '100%', padding: SPACING.md, paddingRight: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
