import type { ReactElement } from 'react';
import { SPACING } from '../../constants/layout';
import { toCalendarDate } from '../../domain/calendarDate';
import { getTripTiming } from '../../domain/trips/nextTrip';
import { useNow } from '../../hooks/useNow';
import { useNextTrip } from '../../hooks/trips/useTrip';
import type { Trip } from '../../types/userData';
import { FadeIn } from '../common/FadeIn';
import { GlassCard } from '../common/GlassCard';
import { NextTripSummary } from '../trips/NextTripSummary';
import type * as TodayAgendaModule from '../trips/TodayAgenda';

/** Evaluates the agenda and its forms on first use, so that a launch outside a trip does not pay for them. */
function renderTodayAgenda(trip: Trip, day: number): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { TodayAgenda }: typeof TodayAgendaModule = require('../trips/TodayAgenda');
  return <TodayAgenda trip={trip} day={day} />;
}

export function NextTripCard() {
  const trip = useNextTrip();
  const today = toCalendarDate(useNow());
  if (!trip) return null;

  const timing = getTripTiming(trip, today);
  return (
    <FadeIn>
      <GlassCard style={{ padding: SPACING.md, gap: SPACING.md }}>
        <NextTripSummary trip={trip} timing={timing} />
        {timing.kind === 'inProgress' && renderTodayAgenda(trip, timing.day)}
      </GlassCard>
    </FadeIn>
  );
}
