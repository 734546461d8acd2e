import { buildQuotation } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const WEEK_MS = 7 * 24 * 3_600_000;

function buildQuotations() {
  const now = new Date().toISOString();
  const weekAgo = new Date(Date.now() - WEEK_MS).toISOString();
  return [
    buildQuotation({ state: "won", grandTotal: 116135.6, createdAt: weekAgo, stateChangedAt: now }),
    buildQuotation({ state: "sent", grandTotal: 200_000, createdAt: weekAgo }),
    buildQuotation({ state: "viewed", grandTotal: 50_000, createdAt: now }),
    buildQuotation({ state: "lost", grandTotal: 9000, stateChangedAt: now }),
  ];
}

it("explains an empty workspace", async () => {
  await renderApp("/stats");

  expect(screen.getByRole("heading", { name: "No figures yet" })).toBeVisible();
});

it("shows the member's figures after an offline restart", async () => {
  const app = await renderApp("/more", { quotations: buildQuotations() });
  await app.setOnline(false);

  await app.restart("/stats");

  expect(screen.getByLabelText("Won this month: ₹1,16,135.60")).toBeVisible();
  expect(screen.getByLabelText("Pipeline: ₹2.5 L · 2 open")).toBeVisible();
  expect(screen.getByLabelText("Win rate: 50% · all time")).toBeVisible();
  expect(screen.getByLabelText("Viewed: 1")).toBeVisible();
});

it("shows a week's value when its column is touched", async () => {
  const app = await renderApp("/stats", { quotations: buildQuotations() });
  expect(screen.getByText(/^This week\s+1 quotation$/)).toBeVisible();

  await app.user.press(screen.getByRole("button", { name: /^Week of .*: 2 quotations$/ }));

  expect(screen.getByText(/^Week of .*2 quotations$/)).toBeVisible();
});

it("says so when the chart's weeks hold nothing", async () => {
  await renderApp("/stats", { quotations: [buildQuotation()] });

  expect(screen.getByText("No new quotations in the last 8 weeks")).toBeVisible();
});
