import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface SectionTitleProps {
  icon: IconName;
  title: string;
  /** A count or a short note at the trailing edge. */
  detail?: string;
}

export function SectionTitle({ icon, title, detail }: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={19} color="accent" />
      <AppText preset="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText preset="caption" color="muted" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xxs },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { maxWidth: '50%', textAlign: 'right', fontSize: 13 },
});
