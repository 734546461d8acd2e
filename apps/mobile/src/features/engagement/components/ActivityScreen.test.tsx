import { createFakeBackend } from "@dev/fake-api/backend";
import { buildProduct, MEMBER } from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { buildActivityEntry, publishActivity } from "@dev/fake-api/engagement";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import type { ActivityEntry } from "@/api/engagement";

const product = buildProduct({ name: "Orbit Chandelier" });
const QUOTATION = {
  quotationId: "1",
  quotationNumber: "Q-2025-SM0042",
  customerName: "Fern Court",
};

function renderActivity(url: string, ...entries: Partial<ActivityEntry>[]) {
  const backend = createFakeBackend({ products: [product] });
  for (const entry of entries) {
    publishActivity(
      backend,
      MEMBER.id,
      buildActivityEntry({ at: "2025-01-06T06:00:00Z", ...entry }),
    );
  }
  return renderApp(url, { api: createFakeApi(backend) });
}

it("explains an empty list", async () => {
  await renderActivity("/activity");

  expect(screen.getByRole("heading", { name: "No activity yet" })).toBeVisible();
});

it("quotes the note of a request for changes", async () => {
  await renderActivity("/activity", {
    ...QUOTATION,
    kind: "changesRequested",
    noteExcerpt: "Brass",
  });

  expect(
    screen.getByRole("button", { name: /Fern Court asked for changes, “Brass”/ }),
  ).toBeVisible();
});

it("opens the most viewed product of a look-book visit", async () => {
  const visit = { linkKind: "lookbook", productId: product.id, productCount: 3 } as const;
  const app = await renderActivity("/activity", visit);

  await app.user.press(
    screen.getByRole("button", { name: /look-book, Orbit Chandelier and 2 more/ }),
  );

  expect(app.getPathname()).toBe(`/sheet/product/${product.id}`);
});

it("clears the bell's mark once the list is read", async () => {
  const app = await renderActivity("/quotations", QUOTATION, QUOTATION);

  await app.user.press(screen.getByRole("button", { name: "Activity, 2 new" }));
  expect(await screen.findAllByRole("button", { name: /^New, Fern Court opened/ })).toHaveLength(2);
  await app.restart("/quotations");

  expect(screen.getByRole("button", { name: "Activity" })).toBeVisible();
});

it("marks the bell when a client opens a link", async () => {
  const app = await renderActivity("/quotations");

  await act(async () => publishActivity(app.backend, MEMBER.id, buildActivityEntry(QUOTATION)));

  expect(await screen.findByRole("button", { name: "Activity, 1 new" })).toBeVisible();
});

it("needs a connection when the list was never loaded", async () => {
  const app = await renderActivity("/more");
  await app.setOnline(false);

  await act(async () => router.navigate("/activity"));

  expect(await screen.findByRole("heading", { name: "Needs connection" })).toBeVisible();
});
