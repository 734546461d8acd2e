import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { DEV_DIRECTORY } from "@dev/scripts/paths";
import type { Product, User } from "@/api/types";

export interface Account {
  name: string;
  email: string;
  password: string;
  role: User["role"];
}

const DEMO_ACCOUNTS: Account[] = JSON.parse(
  readFileSync(path.join(DEV_DIRECTORY, "demo/users.json"), "utf8"),
);

export const DEMO_ADMIN = DEMO_ACCOUNTS.find(({ role }) => role === "admin") as Account;
/** Has the seeded quotation history. Tests that write use `createMember` instead. */
export const DEMO_MEMBER = DEMO_ACCOUNTS.find(({ role }) => role === "member") as Account;

export function getApiUrl(): string {
  return process.env.E2E_API_URL as string;
}

/** Signs in over HTTP, for arranging and checking data without the app. */
export async function createClient({ email, password }: Account, apiUrl = getApiUrl()) {
  let token = "";

  // biome-ignore lint/suspicious/noExplicitAny: a test asserts on the reply's shape itself
  async function request<Reply = any>(method: string, url: string, body?: unknown): Promise<Reply> {
    const response = await fetch(apiUrl + url, {
      method,
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Reply);
  }

  async function findProduct(modelNo: string): Promise<Product> {
    for (let cursor = "", hasMore = true; hasMore;) {
      const page = await request("GET", `/sync?since=${encodeURIComponent(cursor)}`);
      const product = page.products.find((p: Product) => p.modelNo === modelNo && !p.deleted);
      if (product) {
        return product;
      }
      ({ cursor, hasMore } = page);
    }
    throw new Error(`The catalog has no product with modelNo ${modelNo}`);
  }

  const reply = await request("POST", "/auth/login", { email, password });
  token = reply.token;
  return { user: reply.user as User, token, request, findProduct };
}

/** Creates a member with an empty workspace. */
export async function createMember(name = "Showroom Member"): Promise<Account> {
  const account: Account = {
    name,
    email: `member-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    role: "member",
  };
  await (await createClient(DEMO_ADMIN)).request("POST", "/users", account);
  return account;
}
