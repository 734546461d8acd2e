import {
  ADMIN,
  buildProduct,
  buildQuotation,
  buildQuoteItem,
  MEMBER,
  OTHER_MEMBER,
} from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const DAY_MS = 24 * 3_600_000;
const product = buildProduct({ name: "Orbit Chandelier", modelNo: "OV-CH08" });

function buildDeal(state: "won" | "lost" | "sent", grandTotal: number, ageDays: number) {
  const at = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  const items = [buildQuoteItem({ productId: product.id })];
  return buildQuotation({ state, grandTotal, items, createdAt: at, stateChangedAt: at });
}

function renderDashboard() {
  const quotations = [
    buildDeal("won", 300_000, 2),
    buildDeal("won", 200_000, 45),
    buildDeal("lost", 1000, 3),
    { ...buildDeal("sent", 150_000, 1), ownerId: OTHER_MEMBER.id },
  ];
  return renderApp("/admin/dashboard", { signedInAs: ADMIN, products: [product], quotations });
}

it("shows the company's figures for 30 days", async () => {
  await renderDashboard();

  expect(screen.getByLabelText("Won: ₹3.0 L")).toBeVisible();
  expect(screen.getByLabelText("Up 50% on the period before")).toBeVisible();
  expect(screen.getByLabelText("Pipeline: ₹1.5 L")).toBeVisible();
  expect(screen.getByLabelText("Win rate: 50%")).toBeVisible();
});

it("loads another period", async () => {
  const app = await renderDashboard();

  await app.user.press(screen.getByRole("tab", { name: "90 days" }));

  expect(await screen.findByLabelText("Won: ₹5.0 L")).toBeVisible();
});

it("opens a member's quotations", async () => {
  const app = await renderDashboard();

  await app.user.press(screen.getByRole("button", { name: /^Showroom Member: won ₹3.0 L/ }));

  expect(app.getPathname()).toBe(`/admin/member/${MEMBER.id}`);
});

it("opens the spec sheet of a most quoted product", async () => {
  const app = await renderDashboard();

  await app.user.press(
    screen.getByRole("button", { name: "Orbit Chandelier, OV-CH08, 3 quotations" }),
  );

  expect(app.getPathname()).toBe(`/sheet/product/${product.id}`);
});

it("shows the last known figures offline, and only for their own period", async () => {
  const app = await renderDashboard();
  await app.setOnline(false);

  await app.restart("/admin/dashboard");
  expect(screen.getByLabelText("Won: ₹3.0 L")).toBeVisible();

  await app.user.press(screen.getByRole("tab", { name: "Year" }));
  expect(screen.getByRole("heading", { name: "Needs connection" })).toBeVisible();
});

it("explains a company without quotations", async () => {
  await renderApp("/admin/dashboard", { signedInAs: ADMIN });

  expect(screen.getByRole("heading", { name: "No figures yet" })).toBeVisible();
});
