import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS, type GradientName } from '../../constants/colors';

interface GradientFillProps {
  name: GradientName;
  borderRadius: number;
}

/** Fills its parent. It rounds its own corners, so the parent needs no clipping and keeps its shadow. */
export function GradientFill({ name, borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
