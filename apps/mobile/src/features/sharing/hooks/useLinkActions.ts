import type { SharedLink } from "@/api/sharing";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showToast } from "@/components/overlay/toasts";
import { useApi, useDevice } from "@/services";

/** The actions that every kind of link has. Each rejects on failure. */
export function useLinkActions() {
  const api = useApi();
  const device = useDevice();

  async function copyLink(link: SharedLink): Promise<void> {
    await device.sharing.copyText(link.url);
    device.haptics.playSuccess();
    showToast({ message: "Link copied", tone: "success" });
  }

  async function previewLink(link: SharedLink): Promise<void> {
    await device.links.openUrl(await api.sharing.createPreviewUrl(link.token));
  }

  /** Asks first, and resolves to whether the link was revoked. */
  async function revokeLink(link: SharedLink): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: "Turn off this link?",
      message: "It will stop opening for everyone who has it. Sharing again makes a new link.",
      confirmLabel: "Turn off",
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    await api.sharing.revokeLink(link.token);
    showToast({ message: "Link turned off", tone: "success" });
    return true;
  }

  return { copyLink, previewLink, revokeLink };
}
