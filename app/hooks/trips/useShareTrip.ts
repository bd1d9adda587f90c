import { useTranslation } from 'react-i18next';
import { getScenario } from '../../catalog/scenarios';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { addCalendarDays, parseCalendarDate } from '../../domain/calendarDate';
import { createCalendarFile } from '../../domain/trips/calendarFile';
import type { Trip, TripStep } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { useStepText } from '../plan/useStepText';

const joinLines = (lines: (string | null)[], separator = '\n') => lines.filter(Boolean).join(separator);

/** Shares the title, destination, dates and steps. The trip's notes and budget are never included. */
export function useShareTrip(trip: Trip) {
  const { t } = useTranslation();
  const { files, getNow } = useServices();
  const { formatDate } = useLanguage();
  const { getContentText, getLocationNames, getScenarioText, getTripTitle } = useCatalogText();
  const getStepText = useStepText(trip.scenarioId);
  const showToast = useShowToast();

  function formatLocation(): string {
    const scenario = getScenario(trip.scenarioId);
    if (!scenario) return '';
    const names = new Set([getScenarioText(scenario).destination, getLocationNames(scenario).countryName]);
    return [...names].join(t('common.listSeparator'));
  }

  function formatStep(step: TripStep): string {
    const { heading, description } = getStepText(step);
    const time = t(`catalog.timesOfDay.${step.timeOfDay}`);
    return joinLines([`• ${t('planning.share.step', { time, heading })}`, description && `  ${description}`]);
  }

  function formatDay(dayTitleId: string, dayIndex: number): string {
    const day = dayIndex + 1;
    const dateText =
      trip.startDate &&
      formatDate(parseCalendarDate(addCalendarDays(trip.startDate, dayIndex)), 'weekdayLong');
    const dayTitle = getContentText('plans.dayTitles', dayTitleId);
    return joinLines([
      joinLines([t('catalog.dayNumber', { day }), dateText, dayTitle], ' · '),
      ...trip.steps.filter((step) => step.day === day).map(formatStep),
    ]);
  }

  const formatDays = () => trip.dayTitleIds.map(formatDay).join('\n\n');
  const showFailure = () => showToast({ message: t('planning.share.failed'), isError: true });

  function shareAsText() {
    const header = joinLines([getTripTitle(trip), formatLocation()]);
    files.shareText(`${header}\n\n${formatDays()}`).catch(showFailure);
  }

  function shareAsCalendarFile(startDate: string) {
    const event = {
      id: trip.id,
      title: getTripTitle(trip),
      location: formatLocation(),
      description: formatDays(),
      startDate,
      dayCount: trip.dayTitleIds.length,
    };
    files.shareFile(createCalendarFile(event, getNow())).catch(showFailure);
  }

  return { shareAsText, shareAsCalendarFile };
}
