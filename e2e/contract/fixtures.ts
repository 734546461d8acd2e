import { randomUUID } from "node:crypto";
import { buildCustomer, buildQuotation, buildQuoteItem } from "@dev/fake-api/builders";
import { createDemoBackend } from "@dev/fake-api/demoBackend";
import { startFakeServer } from "@dev/fake-api/startFakeServer";
import { createSignedInApi } from "@dev/headless/nodeApi";
import { test as base } from "@playwright/test";
import type { Api } from "@/api/api";
import type { SyncPage } from "@/api/sync";
import type { Quotation, User } from "@/api/types";
import { DEMO_ADMIN, getApiUrl } from "../support/api";

export interface Member {
  api: Api;
  user: User;
  email: string;
  password: string;
}

interface ContractFixtures {
  serverKind: "real" | "fake";
  serverUrl: string;
  adminApi: Api;
  /** A new member with an empty workspace. */
  member: Member;
}

export async function addMember(serverUrl: string, adminApi: Api): Promise<Member> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const user = await adminApi.team.createUser({
    ...credentials,
    name: "Trade Member",
    role: "member",
  });
  return { ...credentials, user, api: await createSignedInApi(serverUrl, credentials) };
}

export const test = base.extend<ContractFixtures>({
  serverKind: ["real", { option: true }],
  async serverUrl({ serverKind }, use) {
    if (serverKind === "real") return use(getApiUrl());
    const server = await startFakeServer(createDemoBackend(), { hostname: "127.0.0.1", port: 0 });
    await use(`http://127.0.0.1:${server.port}`);
    await server.close();
  },
  adminApi: async ({ serverUrl }, use) => use(await createSignedInApi(serverUrl, DEMO_ADMIN)),
  member: async ({ serverUrl, adminApi }, use) => use(await addMember(serverUrl, adminApi)),
});

/** Declares the tests in `defineTests` once for the real server and once for the fake one. */
export function describeContract(title: string, defineTests: () => void): void {
  for (const serverKind of ["real", "fake"] as const) {
    test.describe(`${title} on the ${serverKind} server`, () => {
      test.use({ serverKind });
      defineTests();
    });
  }
}

/** Returns the timestamp of `minute` minutes past a fixed hour in the past. */
export function getTimestamp(minute: number): string {
  return new Date(Date.UTC(2025, 0, 1, 0, minute)).toISOString();
}

/** Stores a new draft with a customer and one item, last edited at minute 0. */
export async function putQuotation(
  { api, user }: Member,
  overrides: Partial<Quotation> = {},
): Promise<Quotation> {
  const customer = await api.sync.putDocument(
    "customers",
    buildCustomer({ id: randomUUID(), version: 0 }),
  );
  const draft = buildQuotation({
    id: randomUUID(),
    number: `Q-2025-${user.quotePrefix}0001`,
    customerId: customer.id,
    items: [buildQuoteItem({ id: randomUUID() })],
    version: 0,
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(0),
    ...overrides,
  });
  const { conflict: _conflict, ...stored } = await api.sync.putDocument("quotations", draft);
  return stored;
}

/** Returns every page after `cursor`, merged into the last one. */
export async function pullAll(api: Api, cursor: string | null = null): Promise<SyncPage> {
  const page = await api.sync.getChanges(cursor);
  if (!page.hasMore) return page;
  const rest = await pullAll(api, page.cursor);
  return {
    ...rest,
    products: [...page.products, ...rest.products],
    quotations: [...page.quotations, ...rest.quotations],
    customers: [...page.customers, ...rest.customers],
  };
}
