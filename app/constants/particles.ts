import type { ViewStyle } from 'react-native';
import type { SceneId } from './artwork';

const createDot = (size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});
const createLeaf = (backgroundColor: string) => ({
  width: 9,
  height: 6,
  borderTopLeftRadius: 6,
  borderBottomRightRadius: 6,
  backgroundColor,
});

export const PARTICLE_STYLES = {
  snow: { isFalling: true, shape: createDot(5, '#FFFFFF') },
  petals: { isFalling: true, shape: createLeaf('#FFB3CF') },
  leaves: { isFalling: true, shape: createLeaf('#E9C46A') },
  glints: { isFalling: false, shape: { ...createDot(4, '#FFFFFF'), boxShadow: '0px 0px 6px #FFFFFF' } },
  fireflies: {
    isFalling: false,
    shape: { ...createDot(4, '#FFE9A0'), boxShadow: '0px 0px 8px 2px #FFD45E' },
  },
} satisfies Record<string, { isFalling: boolean; shape: ViewStyle }>;

type ParticleKind = keyof typeof PARTICLE_STYLES;

export const PARTICLES_BY_SCENE: Record<SceneId, { day: ParticleKind; night: ParticleKind }> = {
  forest: { day: 'leaves', night: 'fireflies' },
  mountain: { day: 'snow', night: 'snow' },
  city: { day: 'glints', night: 'glints' },
  lake: { day: 'glints', night: 'fireflies' },
  coast: { day: 'glints', night: 'glints' },
  oldtown: { day: 'leaves', night: 'glints' },
  village: { day: 'leaves', night: 'fireflies' },
  creative: { day: 'petals', night: 'fireflies' },
  adventure: { day: 'glints', night: 'glints' },
  family: { day: 'petals', night: 'fireflies' },
};
