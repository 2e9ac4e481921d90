import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TERMINAL_PAGE_HTML } from '../../generated/terminal-page';
import { usePhone, type ShellPage } from '../../hooks';

interface ShellPageViewProps {
  page: ShellPage;
  /** The page keeps running, at the size of its parent. */
  isHidden?: boolean;
}

export function ShellPageView({ page, isHidden }: ShellPageViewProps) {
  const { t } = useTranslation();
  const { OfflinePage } = usePhone().views;
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <OfflinePage
        key={page.key}
        {...page.props}
        html={TERMINAL_PAGE_HTML}
        accessibilityLabel={t('terminal.output')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
