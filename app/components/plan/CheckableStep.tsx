import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useStepChecked } from '../../hooks/useStepChecked';
import type { TripStep } from '../../types/userData';
import { CheckMark } from '../common/CheckMark';
import { PressableScale } from '../common/PressableScale';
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
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      hasHaptic
      onPress={() => setIsChecked(!isChecked)}
      style={styles.step}
    >
      <StepRow
        scenarioId={scenarioId}
        step={step}
        isLast={isLast}
        isChecked={isChecked}
        isCompact={isCompact}
        leading={<CheckMark isChecked={isChecked} />}
      />
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  step: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
