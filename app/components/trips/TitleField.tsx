import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Trip } from '../../types/userData';
import { ListRow } from '../common/ListRow';
import { RenameTripDialog } from './RenameTripDialog';

export function TitleField({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil"
        title={t('planning.rename.label')}
        subtitle={getTripTitle(trip)}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameTripDialog trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
