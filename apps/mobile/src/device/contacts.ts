import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import type { Contacts } from "@/device/types";

export const contacts: Contacts = {
  async pickContact() {
    // The picker returns only an id; reading the details needs the permission on iOS too.
    if (!(await requestPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const contact = await Contact.presentPicker();
    if (!contact) {
      return { status: "cancelled" };
    }
    // Under iOS's limited access the picker also offers contacts that the app may not read.
    const details = await contact
      .getDetails([ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS])
      .catch(() => null);
    if (!details) {
      return { status: "denied" };
    }
    return {
      status: "picked",
      value: {
        id: contact.id,
        name: details.fullName ?? "",
        phones: details.phones.flatMap(({ label, number }) =>
          number ? [{ label: label ?? null, number }] : [],
        ),
        emails: details.emails.flatMap(({ address }) => (address ? [address] : [])),
      },
    };
  },
};
