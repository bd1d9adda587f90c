import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAllScenarios } from '../catalog/scenarios';
import { AppText } from '../components/common/AppText';
import { Chip } from '../components/common/Chip';
import { ListScreen } from '../components/common/screen/ListScreen';
import { SectionTitle } from '../components/common/SectionTitle';
import { Column, Row } from '../components/common/Stack';
import { RoutePackCard } from '../components/explore/RoutePackCard';
import { ScopeControl } from '../components/explore/ScopeControl';
import { SeasonTiles } from '../components/explore/SeasonTiles';
import { WiderScopeOffer } from '../components/explore/WiderScopeOffer';
import type { SceneId } from '../constants/artwork';
import { SPACING } from '../constants/layout';
import { useLanguage } from '../contexts/LanguageContext';
import { buildRoutePacks, prioritizeMonth } from '../domain/discovery/routePacks';
import { getCurrentSeason, getPeriodMonths } from '../domain/discovery/seasons';
import { useFilterText } from '../hooks/discovery/useFilterText';
import { useHomeCity } from '../hooks/discovery/useHomeCity';
import { useLocalCalendar } from '../hooks/discovery/useLocalCalendar';
import { useScopedItems } from '../hooks/discovery/useScope';
import type { Season } from '../types/catalog';

const SCENE_BY_SEASON: Record<Season, SceneId> = {
  spring: 'family',
  summer: 'coast',
  autumn: 'oldtown',
  winter: 'mountain',
};

export function SeasonalStudioScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const { getPeriodLabel } = useFilterText();
  const calendar = useLocalCalendar();
  const home = useHomeCity();
  const [selection, setSelection] = useState<{ season?: Season; month?: number }>({});
  const season = selection.season ?? getCurrentSeason(calendar);
  const seasonMonths = getPeriodMonths(season, calendar);
  // A new home city can change the hemisphere, and move the selected month out of the season.
  const selectedMonth = seasonMonths.find((month) => month === selection.month);
  const months = getPeriodMonths(selectedMonth ?? season, calendar);
  const { items: packs, widerScope } = useScopedItems(
    prioritizeMonth(buildRoutePacks(getAllScenarios(), months, home), calendar.month),
  );
  return (
    <ListScreen
      sceneId={SCENE_BY_SEASON[season]}
      pictureSize="small"
      title={t('discovery.seasons.title')}
      subtitle={t('discovery.seasons.subtitle')}
      listHeader={
        <>
          <SeasonTiles
            selectedSeason={season}
            onSelect={(nextSeason) => setSelection({ season: nextSeason })}
          />
          <Row role="radiogroup" isWrapping gap={SPACING.xs}>
            {[undefined, ...seasonMonths].map((month) => (
              <Chip
                key={month ?? season}
                label={month ? getPeriodLabel(month) : t('discovery.seasons.wholeSeason')}
                isSelected={month === selectedMonth}
                onPress={() => setSelection({ season, month })}
                style={{ flexGrow: 1, paddingHorizontal: SPACING.xs }}
              />
            ))}
          </Row>
          <ScopeControl />
          {packs.length > 0 && (
            <SectionTitle
              icon="map"
              title={t('discovery.seasons.packs')}
              detail={formatNumber(packs.length)}
            />
          )}
        </>
      }
      items={packs}
      getItemKey={(pack) => pack.id}
      renderItem={(pack) => <RoutePackCard pack={pack} />}
      initialItemCount={2}
      listFooter={
        <Column gap={SPACING.stack}>
          {widerScope && <WiderScopeOffer widerScope={widerScope} isEmptyState={packs.length === 0} />}
          {packs.length > 0 && (
            <AppText preset="caption" color="muted" isCentered>
              {t('discovery.seasons.straightLine')}
            </AppText>
          )}
        </Column>
      }
    />
  );
}
