import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SceneId } from '../../constants/artwork';
import { getScrimColor } from '../../constants/colors';
import { CONTENT_COLUMN, HEADER_HEIGHT, SPACING } from '../../constants/layout';
import { ScenicBackground } from '../common/screen/ScenicBackground';

interface HomeLayoutProps extends PropsWithChildren {
  sceneId: SceneId;
  header: ReactNode;
  /** Darkens the picture behind the children, for white text. */
  hasScrim: boolean;
}

const SUBJECT_BOTTOM_FRACTION = 0.43;
const MIN_PICTURE_HEIGHT = 150;
const SCRIM_FADE_HEIGHT = 70;

/** Home has no sheet: its cards float at the bottom of the picture, and scroll when they do not fit. */
export function HomeLayout({ sceneId, header, hasScrim, children }: HomeLayoutProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScenicBackground
      sceneId={sceneId}
      headerHeight={HEADER_HEIGHT}
      contentTop={height * SUBJECT_BOTTOM_FRACTION}
    >
      <ScrollView
        bounces={false}
        // Otherwise this view takes the first tap on a dialog of the next trip card, to close the keyboard.
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.column}>{header}</View>
        <View style={styles.picture} />
        {hasScrim && (
          <LinearGradient
            colors={[getScrimColor(0), getScrimColor(0.18), getScrimColor(0.56)]}
            style={{ height: SCRIM_FADE_HEIGHT }}
          />
        )}
        <View>
          {hasScrim && (
            <LinearGradient
              colors={[getScrimColor(0.56), getScrimColor(0.56), getScrimColor(0.1)]}
              locations={[0, 0.25, 1]}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.column, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }]}>
            {children}
          </View>
        </View>
      </ScrollView>
    </ScenicBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, gap: SPACING.md },
  picture: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT - SCRIM_FADE_HEIGHT },
});
