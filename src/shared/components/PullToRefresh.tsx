import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "../styles/ThemeProvider";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function PullToRefresh({ onRefresh, ...injectedProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android, ScrollView passes itself and its style to the control as props.
  return (
    <RefreshControl
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
