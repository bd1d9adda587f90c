import { useTranslation } from 'react-i18next';
import { OVERLAY_COLORS } from '../../constants/colors';
import { useTheme } from '../../contexts/ThemeContext';
import { useFavorite } from '../../hooks/scenario/useFavorite';
import { RoundButton } from '../common/RoundButton';

interface FavoriteButtonProps {
  scenarioId: string;
  title: string;
  variant: 'glass' | 'onImage';
}

export function FavoriteButton({ scenarioId, title, variant }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFavorite, setIsFavorite] = useFavorite(scenarioId);
  const heartColor = variant === 'onImage' ? OVERLAY_COLORS.heart : colors.progressFill;
  return (
    <RoundButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      iconColor={isFavorite ? heartColor : undefined}
      isChecked={isFavorite}
      accessibilityLabel={t('scenario.favorite', { title })}
      onPress={() => setIsFavorite(!isFavorite)}
    />
  );
}
