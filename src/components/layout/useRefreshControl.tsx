import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../themes';

export interface RefreshProps {
  /** Enables pull-to-refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** Tracks only the user's own pull, so that a background poll never moves the content. */
export function useRefreshControl(onRefresh: RefreshProps['onRefresh']) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        colors={[colors.accentText]}
        tintColor={colors.accentText}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
