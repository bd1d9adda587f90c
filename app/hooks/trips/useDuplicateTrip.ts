import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { duplicateTrip } from '../../domain/trips/duplicateTrip';
import { createCopyTitle } from '../../domain/trips/tripTitle';
import type { Trip } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { useSave } from '../useSave';

/** Makes at most one copy for each mount of the calling component, so a double tap makes one. */
export function useDuplicateTrip(trip: Trip) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { getTripTitle } = useCatalogText();
  const save = useSave();
  const showToast = useShowToast();
  const [copyId] = useState(createId);

  return async function saveCopy() {
    const copyTitle = createCopyTitle(getTripTitle(trip), (title) =>
      t('planning.duplicate.copyTitle', { title }),
    );
    const copy = { id: copyId, title: copyTitle };
    if (!(await save((data, context) => duplicateTrip(data, trip.id, copy, context)))) return;
    showToast({
      message: t('planning.duplicate.done'),
      action: {
        label: t('planning.duplicate.open'),
        onPress: () => navigation.dispatch(StackActions.push('TripDetail', { tripId: copyId })),
      },
    });
  };
}
