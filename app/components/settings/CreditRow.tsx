import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';

interface CreditRowProps {
  name: string;
  licence?: string;
  description: string;
}

export function CreditRow({ name, licence, description }: CreditRowProps) {
  return (
    <Card isSmall accessible style={{ gap: 2 }}>
      <Row isWrapping gap={SPACING.xxs}>
        <AppText preset="strong" style={{ flexGrow: 1, flexShrink: 1 }}>
          {name}
        </AppText>
        {licence && <Badge tone="link" label={licence} />}
      </Row>
      <AppText preset="caption" color="muted">
        {description}
      </AppText>
    </Card>
  );
}
