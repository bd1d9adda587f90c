import { useTranslation } from 'react-i18next';
import { getMissingEssentials } from '../../domain/preparation/audit';
import { useCatalogText } from '../../hooks/useCatalogText';
import { useDebouncedTripItems } from '../../hooks/preparation/useChecklist';
import type { Trip } from '../../types/userData';
import { Notice } from '../common/Notice';
import { ListScreen } from '../common/screen/ListScreen';
import { SectionTitle } from '../common/SectionTitle';
import { AuditSummary } from './AuditSummary';
import { CardSegment } from './CardSegment';
import { EssentialRow } from './EssentialRow';

export function TripAudit({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { getTripTitle } = useCatalogText();
  const essentials = getMissingEssentials(useDebouncedTripItems(trip.id));
  return (
    <ListScreen
      sceneId="village"
      title={t('preparation.audit.title')}
      subtitle={getTripTitle(trip)}
      listHeader={
        <>
          <AuditSummary trip={trip} />
          <SectionTitle
            icon="shield-checkmark"
            title={t('preparation.audit.missingEssentials')}
            detail={String(essentials.length)}
          />
        </>
      }
      items={essentials}
      getItemKey={(item) => item.id}
      renderItem={(item, index) => (
        <CardSegment isFirst={index === 0} isLast={index === essentials.length - 1}>
          <EssentialRow tripId={trip.id} itemId={item.id} />
        </CardSegment>
      )}
      itemGap={0}
      emptyState={
        <Notice tone="success" icon="checkmark-circle" message={t('preparation.audit.noMissingEssentials')} />
      }
    />
  );
}
