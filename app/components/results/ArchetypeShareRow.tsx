import { useTranslation } from 'react-i18next';
import { ARCHETYPE_COLORS } from '../../constants/colors';
import { ARCHETYPE_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import { useArchetypeColor } from '../../hooks/useArchetypeColor';
import type { ArchetypeId } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';

interface ArchetypeShareRowProps {
  archetypeId: ArchetypeId;
  label: string;
  /** 0 to 100. */
  share: number;
}

export function ArchetypeShareRow({ archetypeId, label, share }: ArchetypeShareRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useLanguage();
  const barColor = useArchetypeColor(archetypeId);
  return (
    <Row accessible gap={SPACING.stack} style={{ paddingHorizontal: SPACING.xxs }}>
      <IconTile
        icon={ARCHETYPE_ICONS[archetypeId]}
        size={46}
        fillColor={ARCHETYPE_COLORS[archetypeId].light}
      />
      <Column isFlexible gap={SPACING.xxs}>
        <Row style={{ alignItems: 'flex-end' }}>
          <Column isFlexible>
            <AppText preset="caption" color="muted">
              {label}
            </AppText>
            <AppText preset="strong">{t(`catalog.archetypes.${archetypeId}`)}</AppText>
          </Column>
          <AppText preset="heading">{formatPercent(share)}</AppText>
        </Row>
        <ProgressBar fraction={share / 100} color={barColor} />
      </Column>
    </Row>
  );
}
