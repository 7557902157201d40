import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../styles/tokens";
import { LoadErrorView } from "./LoadErrorView";
import { StaleDataBanner, type QueryState } from "./StaleDataBanner";

interface QueryViewProps<Data> {
  query: QueryState<Data | null>;
  /** Shown while loading. It matches the layout of the content. */
  skeleton: ReactNode;
  /** Shown instead of the content when the data is null or an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline, empty or full state of a read. */
export function QueryView<Data>({ query, skeleton, empty, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error } = query;

  if (data === undefined && error) return <LoadErrorView error={error} onRetry={query.refetch} />;
  if (data === undefined) {
    return (
      <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  const isEmptyList = empty !== undefined && Array.isArray(data) && data.length === 0;
  return (
    <>
      <StaleDataBanner query={query} />
      {data === null || isEmptyList ? empty : children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
