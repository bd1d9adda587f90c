import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from '../../constants/icons';
import { useStatusChange } from '../../hooks/trips/useStatusChange';
import { TRIP_STATUSES, type TripStatus } from '../../types/userData';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PackingWarningDialog } from './PackingWarningDialog';

interface StatusFieldProps {
  tripId: string;
  status: TripStatus;
}

export function StatusField({ tripId, status }: StatusFieldProps) {
  const { t } = useTranslation();
  const { shownStatus, requestStatus, warning } = useStatusChange(tripId, status);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectStatus(option: TripStatus) {
    setIsSheetOpen(false);
    requestStatus(option);
  }

  return (
    <>
      <ListRow
        icon={STATUS_ICONS[shownStatus]}
        title={t('planning.status.label')}
        subtitle={t(`catalog.statuses.${shownStatus}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('planning.status.label')} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup">
            {TRIP_STATUSES.map((option) => (
              <ListRow
                key={option}
                icon={STATUS_ICONS[option]}
                title={t(`catalog.statuses.${option}`)}
                subtitle={t(`planning.status.descriptions.${option}`)}
                isSelected={option === shownStatus}
                onPress={() => selectStatus(option)}
              />
            ))}
          </Card>
        </Sheet>
      )}
      {warning && <PackingWarningDialog {...warning} />}
    </>
  );
}
