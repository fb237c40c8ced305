import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

type PullToRefreshProps = ViewProps & {
  /** Must not reject. The spinner shows until it resolves. */
  onRefresh: () => Promise<unknown>;
};

/** The `refreshControl` of a scroll view, which on Android passes its style and itself as `viewProps`. */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  // RefreshControl stops its spinner unless `refreshing` is true in the render that follows the pull.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.text.secondary}
    />
  );
}
