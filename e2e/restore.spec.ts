import { randomUUID } from "node:crypto";
import path from "node:path";
import { buildCustomer, buildQuotation, buildQuoteItem } from "@dev/fake-api/builders";
import { setQuantity, setState } from "@dev/headless/fakeApps";
import { HeadlessApp } from "@dev/headless/headlessApp";
import { createNodeApi } from "@dev/headless/nodeApi";
import { createPythonCommand, runProcess } from "@dev/scripts/processes";
import { type ScratchServer, startScratchServer } from "@dev/scripts/server";
import { expect, test } from "@playwright/test";
import { DEMO_ADMIN } from "./support/api";

let server: ScratchServer;

function runPython(...pythonArguments: string[]): Promise<void> {
  return runProcess(createPythonCommand(pythonArguments, server.environment));
}

function copyDatabase(action: "backup" | "restore"): Promise<void> {
  return runPython(path.join(__dirname, "support/copy_database.py"), action);
}

async function syncUntilSuccessful({ workspace }: HeadlessApp): Promise<void> {
  await expect(async () => {
    await workspace.syncNow();
    expect(workspace.getSyncStatus()).toMatchObject({
      errorMessage: null,
      pendingCount: 0,
      issues: [],
    });
  }).toPass();
}

async function createQuotation({ workspace }: HeadlessApp, number: string): Promise<string> {
  const customer = await workspace.saveDocument("customers", buildCustomer({ id: randomUUID() }));
  const quotation = buildQuotation({
    id: randomUUID(),
    number,
    customerId: customer.id,
    items: [buildQuoteItem()],
  });
  return (await workspace.saveDocument("quotations", quotation)).id;
}

test.beforeAll(async () => {
  server = await startScratchServer("restore", {
    isEmpty: true,
    environment: { SCAN_MODEL_PATH: "" },
  });
  const { name, email, password } = DEMO_ADMIN;
  await runPython(
    "-m",
    "flask",
    "--app=candela.app",
    "create-admin",
    `--name=${name}`,
    `--email=${email}`,
    `--password=${password}`,
  );
});

test.afterAll(() => server.stop());

test("a phone's newer quotations return to a server that was restored from a backup", async () => {
  const app = new HeadlessApp(createNodeApi(server.url));
  await app.signIn(DEMO_ADMIN.email, DEMO_ADMIN.password);
  const olderId = await createQuotation(app, "Q-2027-DA0001");
  await syncUntilSuccessful(app);
  await copyDatabase("backup");
  await setQuantity(app, olderId, 6);
  await setState(app, olderId, "won");
  const newerId = await createQuotation(app, "Q-2027-DA0002");
  await syncUntilSuccessful(app);

  await copyDatabase("restore");
  await syncUntilSuccessful(app);

  const { quotations, customers } = await app.api.sync.getChanges(null);
  expect(
    quotations.sort((first, second) => first.number.localeCompare(second.number)),
  ).toMatchObject([
    { id: olderId, number: "Q-2027-DA0001", state: "won", items: [{ qty: 6 }] },
    { id: newerId, number: "Q-2027-DA0002", state: "draft" },
  ]);
  expect(customers).toHaveLength(2);
});
