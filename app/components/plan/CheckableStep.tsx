import { memo } from 'react';
import { useStepChecked } from '../../hooks/plan/useStepChecked';
import type { TripStep } from '../../types/userData';
import { Checkbox } from '../common/Checkbox';
import { CheckMark } from '../common/CheckMark';
import { Column } from '../common/Stack';
import { StepRow } from './StepRow';

interface CheckableStepProps {
  tripId: string;
  scenarioId: string;
  step: TripStep;
  isLast?: boolean;
  isCompact?: boolean;
}

// The React Compiler caches a mapped list as a whole, so without memo a tick would re-render every step.
export const CheckableStep = memo(function CheckableStep({
  tripId,
  scenarioId,
  step,
  isLast = true,
  isCompact,
}: CheckableStepProps) {
  const [isChecked, setIsChecked] = useStepChecked(tripId, step);
  return (
    <Checkbox isChecked={isChecked} onChange={setIsChecked} isMarkHidden>
      <Column isFlexible>
        <StepRow
          scenarioId={scenarioId}
          step={step}
          isLast={isLast}
          isChecked={isChecked}
          isCompact={isCompact}
          leading={<CheckMark isChecked={isChecked} />}
        />
      </Column>
    </Checkbox>
  );
});
