import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { IconButton } from "@/components/IconButton";
import type { ScanSearch } from "../../hooks/useScanSearch";

/** The header's buttons while a photo is shown. */
export function ScanActions({ scan }: { scan: ScanSearch }) {
  return (
    <>
      <IconButton icon={ImagesIcon} label="Choose from gallery" onPress={scan.pickPhoto} />
      <IconButton icon={XIcon} label="Clear photo" onPress={scan.clearPhoto} />
    </>
  );
}
