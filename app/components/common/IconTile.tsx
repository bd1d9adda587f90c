import { StyleSheet, View } from 'react-native';
import type { GradientName, Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** A soft fill with an icon in the tone's color. `gradient` and `fillColor` override it, with a white icon. */
  tone?: Tone;
  gradient?: GradientName;
  fillColor?: string;
}

export function IconTile({ icon, size = 40, tone = 'accent', gradient, fillColor }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = gradient ? undefined : (fillColor ?? colors[`${tone}Soft`]);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {gradient && <GradientFill name={gradient} borderRadius={RADII.tile} />}
      <Icon name={icon} size={Math.round(size / 2)} color={gradient || fillColor ? 'onImage' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
