import { useTranslation } from 'react-i18next';
import { getScenarioArtwork } from '../../constants/artwork';
import { useUserData } from '../../contexts/UserDataContext';
import { findImportSources, type ChecklistId, type NewItem } from '../../domain/preparation/checklist';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useAddItems, useItemLabel } from '../../hooks/preparation/useChecklist';
import { Thumbnail } from '../common/Artwork';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

interface ImportListSheetProps extends ChecklistId {
  onClose: () => void;
}

export function ImportListSheet({ tripId, list, onClose }: ImportListSheetProps) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const getLabel = useItemLabel();
  const addItems = useAddItems({ tripId, list });
  const trips = useUserData((data) => data.trips);
  const checklist = useUserData((data) => data.checklist);
  const sources = findImportSources({ trips, checklist }, { tripId, list }, getLabel);

  function importItems(items: NewItem[]) {
    onClose();
    void addItems(items);
  }

  return (
    <Sheet title={t('preparation.checklist.importTitle')} onClose={onClose}>
      {sources.length === 0 ? (
        <Notice
          tone="success"
          icon="checkmark-done-circle"
          message={t('preparation.checklist.nothingToImport')}
        />
      ) : (
        <Card>
          {sources.map(({ trip, items }) => (
            <ListRow
              key={trip.id}
              leading={<Thumbnail source={getScenarioArtwork(trip.scenarioId)} size={48} />}
              title={getTripTitle(trip)}
              subtitle={t('preparation.checklist.newItemCount', { count: items.length })}
              onPress={() => importItems(items)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
