import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCHETYPE_ARTWORK } from '../../constants/artwork';
import type { IconName } from '../../constants/icons';
import type { WeekendRequest } from '../../domain/discovery/weekend';
import { ARCHETYPE_IDS, LEVELS, type Level } from '../../types/catalog';
import { SectionTitle } from '../common/SectionTitle';
import { SegmentedControl } from '../common/SegmentedControl';
import { TileCarousel } from './TileCarousel';

interface WeekendPickerProps {
  request: WeekendRequest;
  onChange: (request: WeekendRequest) => void;
}

const ENERGY_ICONS: Record<Level, IconName> = { low: 'cafe', medium: 'walk', high: 'flame' };

export function WeekendPicker({ request, onChange }: WeekendPickerProps) {
  const { t } = useTranslation();
  // The initial selection comes first, so that it is visible without scrolling.
  const [archetypeIds] = useState([...new Set([request.archetypeId, ...ARCHETYPE_IDS])]);
  return (
    <>
      <SectionTitle icon="sparkles" title={t('discovery.weekend.moodQuestion')} />
      <TileCarousel
        size="small"
        tiles={archetypeIds.map((archetypeId) => ({
          id: archetypeId,
          source: ARCHETYPE_ARTWORK[archetypeId],
          label: t(`catalog.archetypes.${archetypeId}`),
          isSelected: archetypeId === request.archetypeId,
          onPress: () => onChange({ ...request, archetypeId }),
        }))}
      />
      <SectionTitle icon="flash" title={t('discovery.weekend.energyQuestion')} />
      <SegmentedControl
        selectedValue={request.energy}
        onSelect={(energy) => onChange({ ...request, energy })}
        segments={LEVELS.map((level) => ({
          value: level,
          label: t(`discovery.weekend.energies.${level}`),
          icon: ENERGY_ICONS[level],
        }))}
      />
    </>
  );
}
