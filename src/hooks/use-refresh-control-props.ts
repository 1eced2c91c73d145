import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useServices } from './use-services';
import { useTheme } from './use-theme';

/** Returns the props of a `RefreshControl` that reads the events again. */
export const useRefreshControlProps = (): RefreshControlProps => {
  const { refreshEvents } = useServices();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    colors: [colors.foreground],
    progressBackgroundColor: colors.card,
    tintColor: colors.secondary,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshEvents().finally(() => setIsRefreshing(false));
    },
  };
};
