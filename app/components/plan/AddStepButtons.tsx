import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

interface AddStepButtonsProps {
  day: number;
  canAddPoint: boolean;
  onAddStep: () => void;
  onAddPoint: () => void;
}

export function AddStepButtons({ day, canAddPoint, onAddStep, onAddPoint }: AddStepButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.row}>
      <Button
        label={t('planning.editor.addStep')}
        accessibilityLabel={t('planning.editor.addStepLabel', { day })}
        icon="add"
        variant="neutral"
        isCompact
        onPress={onAddStep}
        style={styles.button}
      />
      {canAddPoint && (
        <Button
          label={t('planning.editor.addPlace')}
          accessibilityLabel={t('planning.editor.addPlaceLabel', { day })}
          icon="location"
          variant="neutral"
          isCompact
          onPress={onAddPoint}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  button: { flexGrow: 1 },
});
