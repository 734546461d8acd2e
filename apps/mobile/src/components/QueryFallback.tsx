import type { UseQueryResult } from "@tanstack/react-query";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { ErrorState } from "@/components/EmptyState";
import { SkeletonRows } from "@/components/Skeleton";

/** The loading or error state of a list whose `query` has no data. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  if (!query.error) {
    return <SkeletonRows />;
  }
  return (
    <ErrorState
      isOffline={isConnectionError(query.error)}
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
