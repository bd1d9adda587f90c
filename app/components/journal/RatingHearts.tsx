import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

export const RATINGS = [1, 2, 3, 4, 5] as const;

export function RatingHearts({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap={2} role="img" aria-label={t('journal.ratingValue', { rating })}>
      {RATINGS.map((value) => (
        <Icon key={value} name="heart" size={13} color={value <= rating ? 'progressFill' : 'track'} />
      ))}
    </Row>
  );
}
