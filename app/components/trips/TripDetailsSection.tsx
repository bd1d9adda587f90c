import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getScenario } from '../../catalog/scenarios';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Trip } from '../../types/userData';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { StartDateField } from './StartDateField';
import { StatusField } from './StatusField';
import { TitleField } from './TitleField';
import { VariantField } from './VariantField';

export function TripDetailsSection({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getScenarioText } = useCatalogText();
  const { id: tripId, scenarioId, variantKind } = trip;
  const scenario = getScenario(scenarioId);
  return (
    <>
      <SectionTitle icon="options" title={t('planning.trip.details')} />
      <Card style={{ gap: SPACING.sm, padding: SPACING.stack }}>
        <TitleField trip={trip} />
        <Divider />
        <StartDateField tripId={tripId} startDate={trip.startDate} />
        <Divider />
        <StatusField tripId={tripId} status={trip.status} />
        {scenario && (
          <>
            <Divider />
            <VariantField
              tripId={tripId}
              scenario={scenario}
              variantKind={variantKind}
              hasStepChanges={trip.isPlanEdited || trip.steps.some((step) => step.checked)}
            />
            <Divider />
            <ListRow
              icon="location"
              tone="warning"
              title={t('planning.trip.destination')}
              subtitle={getScenarioText(scenario).destination}
              onPress={() =>
                navigation.navigate('ScenarioDetail', { scenarioId, variantKind, isOpenedFromTrip: true })
              }
            />
          </>
        )}
      </Card>
    </>
  );
}
