import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { Banner } from "@/components/Banner";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatCount } from "@/lib/money";

/** The offline banner, or the progress of a first sync that takes several pages. */
export function SyncNotice() {
  const isOnline = useIsOnline();
  const { firstSync } = useSyncStatus();
  if (!isOnline) {
    return (
      <Banner
        variant="inverse"
        icon={WifiSlashIcon}
        title="Offline."
        message="Your work is saved on this phone."
      />
    );
  }
  if (firstSync && firstSync.receivedCount > 0) {
    return (
      <Banner
        icon={CloudArrowDownIcon}
        title="Downloading."
        message={`${formatCount(firstSync.receivedCount)} items so far. You can start already.`}
      />
    );
  }
  return null;
}
