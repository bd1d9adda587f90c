import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRANSIT_CARDS, type TransitCardId } from '../catalog/guides';
import { Screen } from '../components/common/screen/Screen';
import { ChipGroup } from '../components/common/ChipGroup';
import { TransitTips } from '../components/companion/TransitTips';

export function TransitPrepScreen() {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<TransitCardId | null>(null);
  return (
    <Screen sceneId="coast" title={t('companion.tools.transit')} subtitle={t('companion.hints.transit')}>
      <ChipGroup<TransitCardId | null>
        label={t('companion.transit.mode')}
        selectedValue={selectedId}
        onSelect={setSelectedId}
        options={[
          { value: null, label: t('companion.all') },
          ...TRANSIT_CARDS.map(({ id, icon }) => ({
            value: id,
            label: t(`guides.transitCards.${id}.title`),
            icon,
          })),
        ]}
      />
      {TRANSIT_CARDS.filter((card) => selectedId === null || card.id === selectedId).map((card) => (
        <TransitTips key={card.id} card={card} />
      ))}
    </Screen>
  );
}
