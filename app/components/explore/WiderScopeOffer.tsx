import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import type { WiderScope } from '../../domain/discovery/scope';
import { useDistanceText } from '../../hooks/discovery/useDistanceText';
import { useSetRadius } from '../../hooks/discovery/useScope';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

interface WiderScopeOfferProps {
  widerScope: WiderScope;
  isEmptyState: boolean;
}

export function WiderScopeOffer({ widerScope, isEmptyState }: WiderScopeOfferProps) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceText();
  const setRadius = useSetRadius();
  const { radiusKm, resultCount: count } = widerScope;
  const message =
    radiusKm === null
      ? t('discovery.scope.anywhereMessage', { count })
      : t('discovery.scope.widerMessage', { count });
  const action = {
    label:
      radiusKm === null
        ? t('discovery.scope.lookAnywhere')
        : t('discovery.scope.widen', { distance: formatDistance(radiusKm) }),
    icon: 'expand',
    onPress: () => setRadius(radiusKm),
  } as const;

  if (isEmptyState) {
    return (
      <EmptyState icon="home" title={t('discovery.scope.emptyTitle')} message={message} action={action} />
    );
  }
  return (
    <Card>
      <Row gap={SPACING.stack}>
        <IconTile icon="navigate" tone="link" />
        <Column isFlexible gap={2}>
          <AppText preset="strong">{t('discovery.scope.fewTitle')}</AppText>
          <AppText color="muted">{message}</AppText>
        </Column>
      </Row>
      <Button {...action} variant="soft" isCompact />
    </Card>
  );
}
