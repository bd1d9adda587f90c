import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDuplicateTrip } from '../../hooks/trips/useDuplicateTrip';
import { useShareTrip } from '../../hooks/trips/useShareTrip';
import type { Trip } from '../../types/userData';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export type TripMenuForm = 'rename' | 'startDate' | 'delete';

interface TripMenuSheetProps {
  trip: Trip;
  /** Replaces the sheet with a form. */
  onOpenForm: (form: TripMenuForm) => void;
  onClose: () => void;
}

export function TripMenuSheet({ trip, onOpenForm, onClose }: TripMenuSheetProps) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const saveCopy = useDuplicateTrip(trip);
  const { shareAsText, shareAsCalendarFile } = useShareTrip(trip);
  const { startDate } = trip;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title={getTripTitle(trip)} onClose={onClose}>
      <Card>
        <ListRow
          icon="pencil"
          tone="link"
          title={t('planning.menu.rename')}
          onPress={() => onOpenForm('rename')}
        />
        <ListRow
          icon="copy"
          tone="link"
          title={t('planning.menu.duplicate')}
          subtitle={t('planning.menu.duplicateHint')}
          onPress={() => closeAndRun(saveCopy)}
        />
        <ListRow
          icon="share-social"
          tone="success"
          title={t('planning.menu.shareText')}
          subtitle={t('planning.menu.shareTextHint')}
          onPress={() => closeAndRun(shareAsText)}
        />
        <ListRow
          icon="calendar"
          tone="success"
          title={t('planning.menu.shareCalendar')}
          subtitle={startDate ? t('planning.menu.shareCalendarHint') : t('planning.menu.needsDateHint')}
          onPress={() =>
            startDate ? closeAndRun(() => shareAsCalendarFile(startDate)) : onOpenForm('startDate')
          }
        />
        <ListRow icon="trash" title={t('planning.menu.delete')} onPress={() => onOpenForm('delete')} />
      </Card>
    </Sheet>
  );
}
