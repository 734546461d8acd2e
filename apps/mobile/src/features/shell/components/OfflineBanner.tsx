import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { Banner } from "@/components/Banner";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";

export function OfflineBanner() {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      variant="inverse"
      icon={WifiSlashIcon}
      title="Offline."
      message="Your work is saved on this phone."
    />
  );
}
