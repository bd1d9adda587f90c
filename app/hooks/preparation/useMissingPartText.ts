import { useTranslation } from 'react-i18next';
import type { TripAudit } from '../../domain/preparation/audit';
import { READINESS_WEIGHTS, type ReadinessPart } from '../../domain/trips/readiness';

/** The returned function gives the title of a missing part, and a subtitle with its unearned points. */
export function useMissingPartText(audit: TripAudit) {
  const { t } = useTranslation();

  function getSubtitle(part: ReadinessPart): string {
    const pointsText = t('preparation.nextAction.addsPoints', {
      count: READINESS_WEIGHTS[part] - audit.points[part],
    });
    if (part === 'budget' || part === 'startDate') return pointsText;
    const { checkedCount, itemCount } = audit.progress[part];
    const itemsText =
      itemCount === 0
        ? t('preparation.tiles.emptyList')
        : t('preparation.nextAction.itemsLeft', { count: itemCount - checkedCount });
    return `${itemsText} · ${pointsText}`;
  }

  return (part: ReadinessPart) => ({
    title: t(`preparation.nextAction.${part}`),
    subtitle: getSubtitle(part),
  });
}
