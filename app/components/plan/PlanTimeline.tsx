import { useCatalogText } from '../../hooks/useCatalogText';
import type { Plan } from '../../types/plan';
import { Notice } from '../common/Notice';
import { DayCard } from './DayCard';
import { StepRow } from './StepRow';

interface PlanTimelineProps {
  scenarioId: string;
  plan: Plan;
}

export function PlanTimeline({ scenarioId, plan }: PlanTimelineProps) {
  const { getContentText } = useCatalogText();
  return (
    <>
      {plan.noticeId && (
        <Notice
          tone="link"
          icon="information-circle"
          message={getContentText('plans.notices', plan.noticeId)}
        />
      )}
      {plan.dayTitleIds.map((dayTitleId, dayIndex) => {
        const steps = plan.steps.filter((step) => step.day === dayIndex + 1);
        return (
          <DayCard key={dayIndex} day={dayIndex + 1} dayTitleId={dayTitleId}>
            {steps.map((step, stepIndex) => (
              <StepRow
                key={stepIndex}
                scenarioId={scenarioId}
                step={step}
                isLast={stepIndex === steps.length - 1}
              />
            ))}
          </DayCard>
        );
      })}
    </>
  );
}
