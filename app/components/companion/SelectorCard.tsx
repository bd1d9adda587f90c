import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { FullScreenModal } from './FullScreenModal';
import { ThumbnailCard } from './ThumbnailCard';

interface SelectorCardProps {
  artwork: number;
  label: string;
  value: string;
  renderOptions: (closeOptions: () => void) => ReactNode;
}

/** Shows the current choice, and opens the options full screen. */
export function SelectorCard({ artwork, label, value, renderOptions }: SelectorCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeOptions = () => setIsOpen(false);
  return (
    <>
      <ThumbnailCard
        artwork={artwork}
        overline={label}
        title={value}
        trailing={<Badge tone="accent" label={t('companion.change')} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenModal label={label} onClose={closeOptions}>
          {renderOptions(closeOptions)}
        </FullScreenModal>
      )}
    </>
  );
}
