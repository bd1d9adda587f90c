import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMissingPartText } from '../../hooks/preparation/useMissingPartText';
import { useOpenPart, useTripAudit } from '../../hooks/preparation/useTripAudit';
import type { Trip } from '../../types/userData';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { StartDateSheet } from '../trips/StartDateSheet';
import { PART_APPEARANCES } from './appearance';
import { NextActionCard } from './NextActionCard';
import { ReadinessCard } from './ReadinessCard';

/** The score, the next best action and the other missing parts. */
export function AuditSummary({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const audit = useTripAudit(trip);
  const getPartText = useMissingPartText(audit);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const openPart = useOpenPart(trip.id, () => setIsPickingDate(true));
  const otherParts = audit.missingParts.slice(1);
  return (
    <>
      <ReadinessCard trip={trip} points={audit.points} />
      <NextActionCard audit={audit} onOpenPart={openPart} />
      {otherParts.length > 0 && (
        <>
          <SectionTitle icon="flag" title={t('preparation.audit.alsoMissing')} />
          <Card>
            {otherParts.map((part) => (
              <ListRow
                key={part}
                {...PART_APPEARANCES[part]}
                {...getPartText(part)}
                onPress={() => openPart(part)}
              />
            ))}
          </Card>
        </>
      )}
      {isPickingDate && <StartDateSheet trip={trip} onClose={() => setIsPickingDate(false)} />}
    </>
  );
}
