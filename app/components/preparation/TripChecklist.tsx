import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { groupItemsByChecked, type ChecklistListRow } from '../../domain/preparation/checklistRows';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDebouncedTripItems } from '../../hooks/preparation/useChecklist';
import type { ChecklistItem, ChecklistKind, Trip } from '../../types/userData';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/screen/ListScreen';
import { SectionTitle } from '../common/SectionTitle';
import { AddItemsField } from './AddItemsField';
import { PART_APPEARANCES } from './appearance';
import { CardSegment } from './CardSegment';
import { ChecklistProgressHeader } from './ChecklistProgressHeader';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistShortcuts } from './ChecklistShortcuts';
import { EditItemDialog } from './EditItemDialog';

interface TripChecklistProps {
  trip: Trip;
  list: ChecklistKind;
}

export function TripChecklist({ trip, list }: TripChecklistProps) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const items = useDebouncedTripItems(trip.id);
  const rows = groupItemsByChecked(items.filter((item) => item.list === list));
  const { icon } = PART_APPEARANCES[list];

  function renderRow(row: ChecklistListRow) {
    if (row.kind === 'item') {
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <ChecklistRow tripId={trip.id} itemId={row.key} section={row.section} onEdit={setEditedItem} />
        </CardSegment>
      );
    }
    return (
      <View style={styles.sectionTitle}>
        <SectionTitle
          icon={row.key === 'checked' ? 'checkmark-circle' : icon}
          title={t(`preparation.checklist.${list}.${row.key}`)}
          detail={String(row.itemCount)}
        />
      </View>
    );
  }

  return (
    <>
      <ListScreen
        sceneId={list === 'packing' ? 'forest' : 'coast'}
        title={t(`preparation.parts.${list}`)}
        subtitle={getTripTitle(trip)}
        listHeader={<ChecklistProgressHeader tripId={trip.id} list={list} />}
        items={rows}
        getItemKey={(row) => row.key}
        renderItem={renderRow}
        initialItemCount={14}
        itemGap={0}
        emptyState={
          <View style={styles.emptyState}>
            <EmptyState
              icon={icon}
              title={t(`preparation.checklist.${list}.emptyTitle`)}
              message={t(`preparation.checklist.${list}.emptyMessage`)}
            />
          </View>
        }
        listFooter={<ChecklistShortcuts tripId={trip.id} list={list} />}
        footer={<AddItemsField tripId={trip.id} list={list} />}
      />
      {editedItem && <EditItemDialog item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingBottom: SPACING.md },
  emptyState: { paddingBottom: SPACING.stack },
});
