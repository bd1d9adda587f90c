import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Shows `message` and announces it to a screen reader. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row gap={SPACING.xs}>
      <Icon name="alert-circle" size={16} color="accent" />
      <AppText preset="label" color="accent" role="alert" style={{ flex: 1 }}>
        {message}
      </AppText>
    </Row>
  );
}
