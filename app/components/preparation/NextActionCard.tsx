import { useTranslation } from 'react-i18next';
import type { TripAudit } from '../../domain/preparation/audit';
import type { ReadinessPart } from '../../domain/trips/readiness';
import { useMissingPartText } from '../../hooks/preparation/useMissingPartText';
import { ActionCard } from '../common/ActionCard';
import { Notice } from '../common/Notice';
import { PART_APPEARANCES } from './appearance';

interface NextActionCardProps {
  audit: TripAudit;
  onOpenPart: (part: ReadinessPart) => void;
}

export function NextActionCard({ audit, onOpenPart }: NextActionCardProps) {
  const { t } = useTranslation();
  const getPartText = useMissingPartText(audit);
  const part = audit.missingParts[0];
  if (!part) {
    return (
      <Notice
        tone="success"
        icon="checkmark-done-circle"
        title={t('preparation.nextAction.allDoneTitle')}
        message={t('preparation.nextAction.allDoneMessage')}
      />
    );
  }
  return (
    <ActionCard
      {...getPartText(part)}
      icon={PART_APPEARANCES[part].icon}
      overline={t('preparation.nextAction.overline')}
      onPress={() => onOpenPart(part)}
    />
  );
}
