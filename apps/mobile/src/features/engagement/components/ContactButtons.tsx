import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { WhatsappLogoIcon } from "phosphor-react-native/src/icons/WhatsappLogo";
import { View } from "react-native";
import type { ClientContact, Insight } from "@/api/engagement";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/overlay/toasts";
import { createFollowUpMessage } from "@/features/engagement/lib/messages";
import { getCallUrl, getWhatsAppUrl } from "@/lib/phone";
import { useDevice } from "@/services";

interface ContactButtonsProps {
  contact: ClientContact;
  /** Chooses the ready WhatsApp message. */
  insightKind?: Insight["kind"];
  isPrimary?: boolean;
}

/** Renders nothing for a client without a valid phone number. */
export function ContactButtons({ contact, insightKind, isPrimary }: ContactButtonsProps) {
  const { links } = useDevice();
  const callUrl = getCallUrl(contact.phone);
  const whatsAppUrl = getWhatsAppUrl(contact.phone, createFollowUpMessage(contact, insightKind));
  if (!callUrl || !whatsAppUrl) {
    return null;
  }

  function openUrl(url: string, failureMessage: string): Promise<void> {
    return links.openUrl(url).catch(() => showToast({ message: failureMessage, tone: "error" }));
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={WhatsappLogoIcon}
        label={`WhatsApp ${contact.name}`}
        onPress={() => openUrl(whatsAppUrl, "WhatsApp could not be opened.")}
      />
      <IconButton
        icon={PhoneIcon}
        label={`Call ${contact.name}`}
        variant={isPrimary ? "primary" : "outline"}
        onPress={() => openUrl(callUrl, `This device cannot call ${contact.phone}.`)}
      />
    </View>
  );
}
