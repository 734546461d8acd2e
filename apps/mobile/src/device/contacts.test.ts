import { Contact, requestPermissionsAsync } from "expo-contacts";
import { contacts } from "./contacts";

jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

it("reports a denied permission", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await contacts.pickContact()).toEqual({ status: "denied" });
});

it("reports a cancelled picker", async () => {
  Contact.presentPicker.mockResolvedValue(null);
  expect(await contacts.pickContact()).toEqual({ status: "cancelled" });
});

it("reports a contact outside limited access as denied", async () => {
  Contact.presentPicker.mockResolvedValue({ getDetails: () => Promise.reject(new Error()) });
  expect(await contacts.pickContact()).toEqual({ status: "denied" });
});

it("returns the numbers and addresses that have a value", async () => {
  const details = {
    fullName: null,
    phones: [{ number: "98765 43210" }, { label: "work" }],
    emails: [{ address: "studio@example.com" }, {}],
  };
  Contact.presentPicker.mockResolvedValue({ id: "7", getDetails: async () => details });
  expect((await contacts.pickContact()).value).toEqual({
    id: "7",
    name: "",
    phones: [{ label: null, number: "98765 43210" }],
    emails: ["studio@example.com"],
  });
});
