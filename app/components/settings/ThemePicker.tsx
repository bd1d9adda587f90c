import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BACKGROUNDS } from '../../constants/artwork';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/settings/useSetting';
import { THEME_SETTINGS, type Settings } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';

const SCENE = BACKGROUNDS.lake;

function ThemePreview({ theme }: { theme: Settings['theme'] }) {
  return (
    <View style={styles.preview}>
      <Artwork source={theme === 'dark' ? SCENE.night : SCENE.day} style={styles.scene} />
      {theme === 'system' && (
        <View style={styles.nightHalf}>
          <Artwork source={SCENE.night} style={[styles.scene, styles.sceneInHalf]} />
        </View>
      )}
    </View>
  );
}

export function ThemePicker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedTheme, setTheme] = useSetting('theme');
  return (
    <Row role="radiogroup" aria-label={t('settings.theme.title')} gap={SPACING.xs} style={styles.group}>
      {THEME_SETTINGS.map((theme) => {
        const isSelected = theme === selectedTheme;
        return (
          <PressableScale
            key={theme}
            role="radio"
            aria-checked={isSelected}
            hasHaptic
            onPress={() => setTheme(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.progressFill }]}>
              <ThemePreview theme={theme} />
            </View>
            <Row isWrapping gap={SPACING.xxs} style={styles.caption}>
              {isSelected && <Icon name="checkmark-circle" size={16} color="accent" />}
              <AppText
                preset="label"
                color={isSelected ? 'accent' : 'text'}
                isCentered
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {t(`settings.theme.${theme}`)}
              </AppText>
            </Row>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'flex-start' },
  option: { flex: 1, gap: SPACING.xxs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.button },
  preview: { aspectRatio: 1.2, borderRadius: RADII.tile, overflow: 'hidden' },
  // The scene is a tall picture whose subject is in the upper half.
  scene: { position: 'absolute', top: '-20%', right: 0, width: '100%', height: '260%' },
  nightHalf: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '50%', overflow: 'hidden' },
  sceneInHalf: { width: '200%' },
  caption: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
