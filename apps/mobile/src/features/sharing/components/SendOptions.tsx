import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import type { SharedLink } from "@/api/sharing";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { useLinkActions } from "@/features/sharing/hooks/useLinkActions";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { navigateBack } from "@/lib/navigation";
import { useDevice } from "@/services";

interface SendOptionsProps {
  /** Undefined disables the rows. */
  link: SharedLink | undefined;
  message: string | null;
}

export function SendOptions({ link, message }: SendOptionsProps) {
  const device = useDevice();
  const workspace = useWorkspace();
  const { copyLink, previewLink, revokeLink } = useLinkActions();

  async function handleRevoke(): Promise<void> {
    if (link && (await revokeLink(link))) {
      void workspace.syncNow();
      navigateBack();
    }
  }

  return (
    <RowGroup>
      <Row
        title="Share another way"
        icon={ExportIcon}
        disabled={!link}
        onPress={() => message && device.sharing.shareText(message)}
      />
      <Row
        title="Copy link"
        icon={CopyIcon}
        disabled={!link}
        onPress={() => link && copyLink(link)}
      />
      <Row
        title="Preview as client"
        description="Not counted as an open"
        icon={EyeIcon}
        disabled={!link}
        onPress={() => link && previewLink(link)}
      />
      <Row
        title="Turn off link"
        icon={LinkBreakIcon}
        tone="error"
        disabled={!link}
        onPress={handleRevoke}
      />
    </RowGroup>
  );
}
