import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useUserData } from '../../contexts/UserDataContext';
import type { ChecklistId } from '../../domain/preparation/checklist';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { ImportListSheet } from './ImportListSheet';

/** The two ways to add several items at once. */
export function ChecklistShortcuts({ tripId, list }: ChecklistId) {
  const { t } = useTranslation();
  const hasOtherTrips = useUserData((data) => data.trips.length > 1);
  const [isImporting, setIsImporting] = useState(false);
  return (
    <Column gap={SPACING.stack} style={{ paddingTop: SPACING.xxs }}>
      {hasOtherTrips && (
        <Card isSmall>
          <ListRow
            icon="duplicate"
            title={t('preparation.checklist.importTitle')}
            subtitle={t('preparation.checklist.importHint')}
            onPress={() => setIsImporting(true)}
          />
        </Card>
      )}
      <Notice tone="link" icon="clipboard" message={t('preparation.checklist.pasteTip')} />
      {isImporting && <ImportListSheet tripId={tripId} list={list} onClose={() => setIsImporting(false)} />}
    </Column>
  );
}
