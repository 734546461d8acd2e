import { getErrorMessage, isConnectionError } from "@/api/errors";
import { ErrorState } from "@/components/EmptyState";
import { SkeletonRows } from "@/components/Skeleton";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query: { error, refetch } }: QueryFallbackProps) {
  return (
    <ScreenScrollView>
      {error ? (
        <ErrorState
          message={getErrorMessage(error)}
          isOffline={isConnectionError(error)}
          onRetry={() => refetch()}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScreenScrollView>
  );
}
