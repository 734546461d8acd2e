import { createFakeBackend } from "@dev/fake-api/backend";
import { buildQuotation } from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { getEngagementState } from "@dev/fake-api/engagement";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import type { FollowUp } from "@/api/engagement";

async function renderFollowUps(names = ["Fern Court"], phone = "98765 43210") {
  const quotation = buildQuotation({ state: "viewed" });
  const quotations = names.map((_, index) =>
    index ? buildQuotation({ state: "sent" }) : quotation,
  );
  const backend = createFakeBackend({ quotations });
  const followUps = quotations.map(
    ({ id }, index): FollowUp => ({
      quotationId: id,
      contact: {
        name: names[index] ?? "",
        phone,
        quotationNumber: "Q-2025-SM0042",
        linkUrl: "https://quotes.example.com/s/token",
      },
      insights: [
        {
          kind: "cameBack",
          text: "They came back 3 times today.",
          nextStep: null,
          at: "2025-01-06T06:00:00.000Z",
        },
      ],
    }),
  );
  getEngagementState(backend).followUps = followUps;
  return {
    ...(await renderApp("/quotations", { api: createFakeApi(backend) })),
    quotation,
    followUps,
  };
}

const queryCards = () => screen.queryAllByRole("button", { name: /^Follow up with/ });
const getDoneButton = () => screen.getByRole("button", { name: "Mark Fern Court as followed up" });

it("opens the quotation's engagement", async () => {
  const app = await renderFollowUps();

  await app.user.press(screen.getByText("They came back 3 times today."));

  expect(app.getPathname()).toBe(`/quotation/${app.quotation.id}`);
  expect(screen.getByRole("tab", { name: "Engagement" })).toBeSelected();
});

it("opens WhatsApp with a message that does not reveal the tracking", async () => {
  const app = await renderFollowUps();
  const openUrl = jest.spyOn(app.device.links, "openUrl");

  await app.user.press(screen.getByRole("button", { name: "WhatsApp Fern Court" }));

  expect(decodeURIComponent(openUrl.mock.calls[0]?.[0] ?? "")).toBe(
    "https://wa.me/919876543210?text=Hello Fern Court, do you have any questions about quotation " +
      "Q-2025-SM0042? I am happy to help.\nhttps://quotes.example.com/s/token",
  );
});

it("says so when the device cannot call", async () => {
  const app = await renderFollowUps();
  jest.spyOn(app.device.links, "openUrl").mockRejectedValue(new Error("No handler for tel:"));

  await app.user.press(screen.getByRole("button", { name: "Call Fern Court" }));

  expect(await screen.findByText("This device cannot call 98765 43210.")).toBeVisible();
});

it("offers no call for a client without a valid number", async () => {
  await renderFollowUps(["Fern Court"], "");

  expect(queryCards()).toHaveLength(1);
  expect(screen.queryByRole("button", { name: "Call Fern Court" })).toBeNull();
});

it("shows two follow-ups until the member asks for all", async () => {
  const app = await renderFollowUps(["Fern Court", "Palm Grove", "Cedar House"]);
  expect(queryCards()).toHaveLength(2);

  await app.user.press(screen.getByRole("button", { name: "Show all 3" }));

  expect(queryCards()).toHaveLength(3);
});

it("hides a completed follow-up, with Undo", async () => {
  const app = await renderFollowUps();

  await app.user.press(getDoneButton());
  await app.flushAsyncWork();
  expect(queryCards()).toHaveLength(0);

  await app.user.press(screen.getByRole("button", { name: "Undo" }));
  await app.flushAsyncWork();
  expect(queryCards()).toHaveLength(1);
});

it("shows a completed follow-up again for a newer insight, even a less urgent one", async () => {
  const app = await renderFollowUps();
  await app.user.press(getDoneButton());
  await app.restart("/quotations");
  expect(queryCards()).toHaveLength(0);

  const at = new Date(Date.now() + 60_000).toISOString();
  app.followUps[0]?.insights.push({
    kind: "expiringSoon",
    text: "It expires today.",
    nextStep: null,
    at,
  });
  await act(async () => app.backend.storeDocument("quotations", app.quotation));
  await app.flushAsyncWork();

  expect(screen.getByText("It expires today.")).toBeVisible();
});

it("drops the follow-up of a quotation that is won", async () => {
  const app = await renderFollowUps();

  await act(async () =>
    app.backend.storeDocument("quotations", { ...app.quotation, state: "won" }),
  );
  await app.flushAsyncWork();

  expect(queryCards()).toHaveLength(0);
});

it("keeps the follow-ups after an offline restart", async () => {
  const app = await renderFollowUps();
  await app.setOnline(false);

  await app.restart("/quotations");

  expect(queryCards()).toHaveLength(1);
});
