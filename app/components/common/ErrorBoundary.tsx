import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { EmptyState } from './EmptyState';

function CrashMessage({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.ground }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="compass"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.crashAction'), icon: 'home', onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** After a render error, remounts its children on request. The navigator then starts at Home. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
