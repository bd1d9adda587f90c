import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getScenarioArtwork } from '../../../constants/artwork';
import { useUserData } from '../../../contexts/UserDataContext';
import { useEntryFormValue, type EntryForm } from '../../../hooks/journal/entryForm';
import { useCatalogText } from '../../../hooks/useCatalogText';
import { useTrip } from '../../../hooks/trips/useTrip';
import { Thumbnail } from '../../common/Artwork';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';

const THUMBNAIL_SIZE = 40;

export function TripField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const trips = useUserData((data) => data.trips);
  const linkedTrip = useTrip(useEntryFormValue(form, (values) => values.tripId));
  const [isPicking, setIsPicking] = useState(false);

  function selectTrip(tripId: string | null) {
    setIsPicking(false);
    form.setValues({ tripId });
  }

  return (
    <>
      <ListRow
        icon="map"
        tone="success"
        leading={
          linkedTrip && <Thumbnail source={getScenarioArtwork(linkedTrip.scenarioId)} size={THUMBNAIL_SIZE} />
        }
        title={t('journal.editor.trip')}
        subtitle={linkedTrip ? getTripTitle(linkedTrip) : t('journal.editor.noTrip')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('journal.editor.trip')} onClose={() => setIsPicking(false)}>
          <Card role="radiogroup" aria-label={t('journal.editor.trip')}>
            <ListRow
              icon="remove"
              tone="link"
              title={t('journal.editor.noTrip')}
              isSelected={!linkedTrip}
              onPress={() => selectTrip(null)}
            />
            {[...trips].reverse().map((trip) => (
              <ListRow
                key={trip.id}
                leading={<Thumbnail source={getScenarioArtwork(trip.scenarioId)} size={THUMBNAIL_SIZE} />}
                title={getTripTitle(trip)}
                subtitle={`${t(`catalog.statuses.${trip.status}`)} · ${t(`catalog.archetypes.${trip.archetypeId}`)}`}
                isSelected={trip === linkedTrip}
                onPress={() => selectTrip(trip.id)}
              />
            ))}
          </Card>
          {trips.length === 0 && (
            <Notice tone="link" icon="bookmark" message={t('journal.editor.noTripsMessage')} />
          )}
        </Sheet>
      )}
    </>
  );
}
