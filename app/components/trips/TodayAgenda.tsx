import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Trip } from '../../types/userData';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Stack';
import { CheckableStep } from '../plan/CheckableStep';
import { EmptyDayText } from '../plan/EmptyDayText';
import { AddExpenseDialog } from '../preparation/AddExpenseDialog';
import { QuickNoteDialog } from './QuickNoteDialog';

interface TodayAgendaProps {
  trip: Trip;
  day: number;
}

export function TodayAgenda({ trip, day }: TodayAgendaProps) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'note' | 'expense' | null>(null);
  const steps = trip.steps.filter((step) => step.day === day);
  return (
    <Column gap={SPACING.xs}>
      <Divider />
      <Column style={styles.steps}>
        {steps.map((step) => (
          <CheckableStep key={step.id} tripId={trip.id} scenarioId={trip.scenarioId} step={step} isCompact />
        ))}
        {steps.length === 0 && <EmptyDayText />}
      </Column>
      <Row isWrapping>
        <Button
          label={t('planning.nextTrip.addNote')}
          icon="create"
          variant="soft"
          isCompact
          onPress={() => setDialog('note')}
          style={styles.button}
        />
        <Button
          label={t('planning.nextTrip.addExpense')}
          icon="wallet"
          variant="success"
          isCompact
          onPress={() => setDialog('expense')}
          style={styles.button}
        />
      </Row>
      {dialog === 'note' && <QuickNoteDialog trip={trip} onClose={() => setDialog(null)} />}
      {dialog === 'expense' && <AddExpenseDialog tripId={trip.id} onClose={() => setDialog(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SPACING.xxs },
  button: { flexGrow: 1 },
});
