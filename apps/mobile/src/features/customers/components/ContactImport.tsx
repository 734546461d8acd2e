import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { PickedContact } from "@/device/types";
import { useDevice } from "@/services";

export function ContactImport({ onPick }: { onPick: (contact: PickedContact) => void }) {
  const { contacts, links } = useDevice();
  const [isDenied, setIsDenied] = useState(false);

  async function pickContact(): Promise<void> {
    const result = await contacts.pickContact();
    setIsDenied(result.status === "denied");
    if (result.status === "picked") onPick(result.value);
  }

  return (
    <>
      <Button
        label="Import from Contacts"
        variant="secondary"
        size="small"
        icon={AddressBookIcon}
        onPress={pickContact}
      />
      {isDenied && (
        <Banner
          title="Contacts access is off."
          message="You can still type the name and phone below."
          action={{ label: "Settings", onPress: () => links.openAppSettings() }}
        />
      )}
    </>
  );
}
