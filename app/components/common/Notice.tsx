import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <Row gap={SPACING.md} style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <Column isFlexible gap={2}>
        {title && (
          <AppText preset="strong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.stack, borderRadius: RADII.button },
});
