import { WhatsappLogoIcon } from "phosphor-react-native/src/icons/WhatsappLogo";
import { Button } from "@/components/Button";
import { showToast } from "@/components/overlay/toasts";
import { Text } from "@/components/Text";
import { formatPhone, getWhatsAppUrl, isValidPhone } from "@/lib/phone";
import { useDevice } from "@/services";

interface WhatsAppButtonProps {
  phone: string;
  /** Null while the link is being created. */
  message: string | null;
}

export function WhatsAppButton({ phone, message }: WhatsAppButtonProps) {
  const device = useDevice();

  async function openWhatsApp(): Promise<void> {
    if (message === null) {
      return;
    }
    // Without a number, WhatsApp asks which chat to send the text to.
    const url =
      getWhatsAppUrl(phone, message) ?? `https://wa.me/?text=${encodeURIComponent(message)}`;
    try {
      await device.links.openUrl(url);
    } catch {
      showToast({ message: "WhatsApp didn’t open. Try Share another way.", tone: "error" });
    }
  }

  return (
    <>
      <Button
        label="Send on WhatsApp"
        icon={WhatsappLogoIcon}
        isBusy={message === null}
        onPress={openWhatsApp}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {isValidPhone(phone)
          ? `To ${formatPhone(phone)}`
          : "No valid number saved, so you’ll choose the chat"}
      </Text>
    </>
  );
}
