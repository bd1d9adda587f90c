import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardEmptyState } from '../components/board/BoardEmptyState';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { RouteCard } from '../components/trips/RouteCard';
import type { IconName } from '../constants/icons';
import { useUserData } from '../contexts/UserDataContext';
import { toCalendarDate } from '../domain/calendarDate';
import { sortTrips, TRIP_SORT_ORDERS, type TripSortOrder } from '../domain/trips/sortTrips';
import { useNow } from '../hooks/useNow';

const SORT_ICONS: Record<TripSortOrder, IconName> = {
  status: 'flag',
  readiness: 'speedometer',
  date: 'calendar',
};

export function RouteStudioScreen() {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<TripSortOrder>('status');
  const trips = useUserData((data) => data.trips);
  const checklist = useUserData((data) => data.checklist);
  const budget = useUserData((data) => data.budget);
  const today = toCalendarDate(useNow());
  const hasTrips = trips.length > 0;
  return (
    <ListScreen
      sceneId="village"
      title={t('planning.studio.title')}
      subtitle={hasTrips ? t('home.tripCount', { count: trips.length }) : t('planning.studio.emptySubtitle')}
      listHeader={
        hasTrips && (
          <SegmentedControl
            selectedValue={sortOrder}
            onSelect={setSortOrder}
            segments={TRIP_SORT_ORDERS.map((value) => ({
              value,
              label: t(`planning.studio.sortOrders.${value}`),
              icon: SORT_ICONS[value],
            }))}
          />
        )
      }
      items={sortTrips({ trips, checklist, budget }, sortOrder, today)}
      getItemKey={(trip) => trip.id}
      renderItem={(trip) => <RouteCard trip={trip} />}
      initialItemCount={5}
      emptyState={<BoardEmptyState tab="trips" />}
    />
  );
}
