import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { getErrorMessage, hasErrorCode, isConnectionError } from "@/api/errors";
import { Button } from "@/components/Button";
import { EmptyState, ErrorState } from "@/components/EmptyState";

interface SearchErrorProps {
  /** Omit it when the phone is known to be offline. */
  error?: unknown;
  onRetry: () => Promise<unknown>;
  onSearchByModel: () => void;
}

export function SearchError({ error, onRetry, onSearchByModel }: SearchErrorProps) {
  const modelButton = <Button label="Search by model" icon={HashIcon} onPress={onSearchByModel} />;
  const retryButton = <Button label="Retry" variant="secondary" onPress={onRetry} />;
  if (!error || isConnectionError(error)) {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        title="Needs connection"
        message="Model No. and the catalog still work."
      >
        {modelButton}
        {retryButton}
      </EmptyState>
    );
  }
  if (hasErrorCode(error, "scan_not_configured")) {
    return (
      <EmptyState
        title="Scan is not set up"
        message="Ask your admin to switch it on. Describe and Model No. work now."
      >
        {modelButton}
      </EmptyState>
    );
  }
  if (hasErrorCode(error, "scan_indexing")) {
    return (
      <EmptyState
        icon={HourglassMediumIcon}
        title="Scan is getting ready"
        message="It is learning the catalog photos. Try again in a few minutes."
      >
        {retryButton}
      </EmptyState>
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
