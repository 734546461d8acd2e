import { ApiError } from "@/api/errors";
import type { TeamApi } from "@/api/team";
import type { Quotation, User } from "@/api/types";
import { buildUser } from "./builders";
import type { FakeContext } from "./context";
import { checkField, createFieldError, throwNotFound } from "./errors";
import { checkPassword, revokeSessions, setPassword } from "./sessions";

export function createQuotePrefix(name: string, users: readonly User[]): string {
  let prefix = (name.toUpperCase().match(/\b[A-Z]/g) ?? ["X"]).slice(0, 2).join("");
  while (users.some(({ quotePrefix }) => quotePrefix === prefix)) prefix += "A";
  return prefix;
}

export function createFakeTeamApi({ backend, requireAdmin }: FakeContext): TeamApi {
  function getUser(userId: string): User {
    return backend.users.find(({ id }) => id === userId) ?? throwNotFound();
  }

  function listOpenQuotations(userId: string): Quotation[] {
    return backend
      .getDocuments("quotations")
      .filter(({ ownerId, state }) => ownerId === userId && state !== "won" && state !== "lost");
  }

  function moveDocument(type: "quotations" | "customers", id: string, ownerId: string): void {
    const document = backend.getDocument(type, id) ?? throwNotFound();
    const { revision } = backend.storeDocument(type, { ...document, ownerId });
    backend.removals.push({ ownerId: document.ownerId, type, id, revision });
  }

  return {
    async listUsers() {
      requireAdmin();
      return backend.users.map((user) => ({
        ...user,
        openQuotationCount: listOpenQuotations(user.id).length,
      }));
    },
    async createUser({ name, email, role, password, phone = null }) {
      requireAdmin();
      checkField(name.trim() !== "", "name", "Enter a name.");
      checkField(email.includes("@"), "email", "Enter a valid email address.");
      checkPassword(password, "password");
      const normalizedEmail = email.trim().toLowerCase();
      if (backend.users.some((user) => user.email === normalizedEmail)) {
        throw createFieldError(409, "duplicate_email", "email", "This email is already in use.");
      }
      const user = buildUser({
        name: name.trim(),
        email: normalizedEmail,
        role: role ?? "member",
        phone,
        quotePrefix: createQuotePrefix(name, backend.users),
        createdAt: new Date().toISOString(),
      });
      backend.users.push(user);
      setPassword(backend, user.id, password);
      return user;
    },
    async updateUser(userId, { active, password, name, role, phone }) {
      requireAdmin();
      const user = getUser(userId);
      if (typeof password === "string") checkPassword(password, "password");
      const changed = {
        ...user,
        active: active ?? user.active,
        name: name ?? user.name,
        role: role ?? user.role,
        phone: phone === undefined ? user.phone : phone,
      };
      const users = backend.users.map((other) => (other === user ? changed : other));
      if (!users.some((other) => other.active && other.role === "admin")) {
        throw new ApiError(409, "last_admin", "The team needs at least one active admin.");
      }
      Object.assign(user, changed);
      if (password) setPassword(backend, userId, password);
      if (password || active === false) revokeSessions(backend, userId);
      backend.announceChange();
      return user;
    },
    async transferQuotations(userId, { toUserId }) {
      requireAdmin();
      if (getUser(userId).active) {
        throw new ApiError(409, "member_active", "Disable this member first.");
      }
      checkField(getUser(toUserId).active, "toUserId", "Choose an active member.");
      const quotations = listOpenQuotations(userId);
      const customerIds = new Set(quotations.flatMap(({ customerId }) => customerId ?? []));
      for (const id of customerIds) moveDocument("customers", id, toUserId);
      for (const { id } of quotations) moveDocument("quotations", id, toUserId);
      return { quotationCount: quotations.length, customerCount: customerIds.size };
    },
  };
}
