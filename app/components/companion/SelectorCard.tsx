import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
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
  const isTextLarge = useIsTextLarge();
  const [isOpen, setIsOpen] = useState(false);
  const closeOptions = () => setIsOpen(false);
  return (
    <>
      <ThumbnailCard
        artwork={artwork}
        overline={label}
        title={value}
        trailing={
          isTextLarge ? (
            <Icon name="chevron-down" color="accent" />
          ) : (
            <Badge tone="accent" label={t('companion.change')} />
          )
        }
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
