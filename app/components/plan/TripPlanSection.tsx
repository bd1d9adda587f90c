import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Trip } from '../../types/userData';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { CheckableStep } from './CheckableStep';
import { DayCard } from './DayCard';
import { EmptyDayText } from './EmptyDayText';

export function TripPlanSection({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText } = useCatalogText();
  const { id: tripId, scenarioId, dayTitleIds, planNoticeId, steps } = trip;
  const checkedCount = steps.filter((step) => step.checked).length;
  const detail =
    checkedCount > 0
      ? t('planning.plan.progress', { checkedCount, stepCount: steps.length })
      : `${t('catalog.dayCount', { count: dayTitleIds.length })} · ${t('catalog.stepCount', { count: steps.length })}`;
  return (
    <>
      <SectionTitle icon="map" title={t('planning.plan.title')} detail={detail} />
      <Button
        label={t('planning.plan.edit')}
        icon="pencil"
        variant="soft"
        isCompact
        onPress={() => navigation.navigate('PlanEditor', { tripId })}
      />
      {planNoticeId && (
        <Notice
          tone="link"
          icon="information-circle"
          message={getContentText('plans.notices', planNoticeId)}
        />
      )}
      {dayTitleIds.map((dayTitleId, dayIndex) => {
        const daySteps = steps.filter((step) => step.day === dayIndex + 1);
        return (
          <DayCard key={dayIndex} day={dayIndex + 1} dayTitleId={dayTitleId}>
            {daySteps.map((step) => (
              <CheckableStep
                key={step.id}
                tripId={tripId}
                scenarioId={scenarioId}
                step={step}
                isLast={step === daySteps.at(-1)}
              />
            ))}
            {daySteps.length === 0 && <EmptyDayText />}
          </DayCard>
        );
      })}
    </>
  );
}
