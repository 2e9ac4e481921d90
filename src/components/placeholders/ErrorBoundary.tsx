import { Component, useMemo, type ErrorInfo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createI18n } from '../../i18n';
import { createThemedStyles } from '../../themes';
import type { Language } from '../../types';
import { ScrollBody } from '../layout/ScrollBody';
import { Placeholder } from './Placeholder';

interface ErrorBoundaryProps {
  /** The boundary sits outside every provider, so it translates its own strings. */
  language: Language;
  onError: (error: Error, info: ErrorInfo) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error, info: ErrorInfo) {
    this.props.onError(error, info);
  }

  render() {
    const { language, children } = this.props;
    return this.state.hasError ? (
      <ErrorFallback
        language={language}
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      children
    );
  }
}

function ErrorFallback({
  language,
  onRetry,
}: {
  language: Language;
  onRetry: () => void;
}) {
  const styles = useStyles();
  const { t } = useMemo(() => createI18n(language), [language]);
  return (
    <View style={styles.page}>
      <ScrollBody>
        <Placeholder
          kind="error"
          title={t('common.crash.title')}
          reason={t('common.crash.reason')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollBody>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page, flex: 1 },
}));
