import { useTranslation } from 'react-i18next';
import { BoardEmptyState, type BoardTab } from '../components/board/BoardEmptyState';
import { TripCard } from '../components/board/TripCard';
import { RoundButton } from '../components/common/RoundButton';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SectionTitle } from '../components/common/SectionTitle';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { ScenarioCard } from '../components/scenario/ScenarioCard';
import { STATUS_ICONS } from '../constants/icons';
import { useUserData } from '../contexts/UserDataContext';
import { groupTripsByStatus, type BoardTripRow } from '../domain/trips/boardRows';
import { useFavoriteScenarios } from '../hooks/scenario/useFavoriteScenarios';
import type { ScreenProps } from '../navigation/routes';
import type { Scenario } from '../types/catalog';

type BoardRow = BoardTripRow | { kind: 'favorite'; scenario: Scenario };

function getRowKey(row: BoardRow): string {
  if (row.kind === 'status') return row.status;
  return row.kind === 'trip' ? row.trip.id : row.scenario.id;
}

export function BoardScreen({ navigation, route }: ScreenProps<'Board'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'trips';
  const trips = useUserData((data) => data.trips);
  const favorites = useFavoriteScenarios();
  const isEmpty = trips.length === 0 && favorites.length === 0;
  const rows: BoardRow[] =
    tab === 'trips'
      ? groupTripsByStatus(trips)
      : favorites.map((scenario) => ({ kind: 'favorite', scenario }));
  const countsText = `${t('home.tripCount', { count: trips.length })} · ${t('board.favoriteCount', { count: favorites.length })}`;

  function renderRow(row: BoardRow) {
    if (row.kind === 'trip') return <TripCard trip={row.trip} />;
    if (row.kind === 'favorite') return <ScenarioCard scenario={row.scenario} />;
    return (
      <SectionTitle
        icon={STATUS_ICONS[row.status]}
        title={t(`catalog.statuses.${row.status}`)}
        detail={String(row.tripCount)}
      />
    );
  }

  return (
    <ListScreen
      sceneId={isEmpty ? 'family' : 'city'}
      pictureSize={isEmpty ? 'large' : 'regular'}
      title={t('board.title')}
      subtitle={isEmpty ? t('board.emptySubtitle') : countsText}
      headerAction={
        trips.length > 0 && (
          <RoundButton
            icon="swap-vertical"
            accessibilityLabel={t('board.openRouteStudio')}
            onPress={() => navigation.navigate('RouteStudio')}
          />
        )
      }
      listHeader={
        <SegmentedControl<BoardTab>
          selectedValue={tab}
          onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
          segments={[
            { value: 'trips', label: t('board.trips'), icon: 'bookmark' },
            { value: 'favorites', label: t('board.favorites'), icon: 'heart' },
          ]}
        />
      }
      items={rows}
      getItemKey={getRowKey}
      renderItem={renderRow}
      emptyState={<BoardEmptyState tab={tab} />}
    />
  );
}
