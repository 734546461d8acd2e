import type { ActivityEntry, Engagement, EngagementApi, FollowUp } from "@/api/engagement";
import type { Quotation } from "@/api/types";
import type { FakeBackend } from "./backend";
import { createFakeId } from "./builders";
import type { FakeContext } from "./context";
import { throwNotFound } from "./errors";

/** The server derives these from visits. Tests set them directly. */
interface FakeEngagementState {
  figuresByQuotationId: Map<string, Partial<Engagement>>;
  followUps: FollowUp[];
  activity: { ownerId: string; entry: ActivityEntry }[];
}

export function getEngagementState(backend: FakeBackend): FakeEngagementState {
  return backend.getState("engagement", () => ({
    figuresByQuotationId: new Map(),
    followUps: [],
    activity: [],
  }));
}

export function buildActivityEntry(overrides: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: createFakeId(),
    kind: "opened",
    linkKind: "quotation",
    at: new Date().toISOString(),
    quotationId: null,
    quotationNumber: null,
    customerName: null,
    productId: null,
    productCount: 0,
    seconds: 0,
    isLive: false,
    noteExcerpt: null,
    ...overrides,
  };
}

/** Stores `entry`, replacing one with its id, and sends it to the owner's devices. */
export function publishActivity(backend: FakeBackend, ownerId: string, entry: ActivityEntry): void {
  const state = getEngagementState(backend);
  const others = state.activity.filter((stored) => stored.entry.id !== entry.id);
  state.activity = [{ ownerId, entry }, ...others];
  backend.emitEvent(ownerId, "engagement", entry);
}

/** Counts one open of the quotation and returns its live visit. */
export function recordOpen(backend: FakeBackend, quotationId: string): ActivityEntry {
  const quotation = backend.getDocument("quotations", quotationId) ?? throwNotFound();
  const entry = buildActivityEntry({
    quotationId,
    quotationNumber: quotation.number,
    customerName: getCustomer(backend, quotation)?.name ?? null,
    isLive: true,
  });
  backend.storeDocument("quotations", {
    ...quotation,
    state: quotation.state === "sent" ? "viewed" : quotation.state,
    openCount: quotation.openCount + 1,
    firstOpenedAt: quotation.firstOpenedAt ?? entry.at,
    lastOpenedAt: entry.at,
  });
  publishActivity(backend, quotation.ownerId, entry);
  return entry;
}

function getCustomer(backend: FakeBackend, quotation: Quotation) {
  return quotation.customerId ? backend.getDocument("customers", quotation.customerId) : undefined;
}

function buildEngagement(backend: FakeBackend, quotation: Quotation): Engagement {
  const state = getEngagementState(backend);
  const customer = getCustomer(backend, quotation);
  const visits = state.activity
    .map(({ entry }) => entry)
    .filter((entry) => entry.kind === "opened" && entry.quotationId === quotation.id);
  return {
    firstOpenedAt: quotation.firstOpenedAt,
    lastOpenedAt: quotation.lastOpenedAt,
    openCount: quotation.openCount,
    deviceCount: Math.min(quotation.openCount, 1),
    totalSeconds: visits.reduce((sum, visit) => sum + visit.seconds, 0),
    linkCreatedAt: quotation.shareToken ? (quotation.sentAt ?? quotation.createdAt) : null,
    items: quotation.items.map((item) => ({
      itemId: item.id,
      productId: item.productId,
      name: item.nameSnapshot,
      room: item.room,
      imageUrl: item.imageUrls[0] ?? null,
      viewCount: 0,
      seconds: 0,
      isRemoved: false,
    })),
    visits: visits.map(({ id, at, seconds, isLive }) => ({
      id,
      openedAt: at,
      seconds,
      isLive,
      device: "phone",
      deviceNumber: 1,
    })),
    response: quotation.response,
    isResponseOutdated: (quotation.response?.version ?? quotation.version) !== quotation.version,
    insights: [],
    contact: customer
      ? {
          name: customer.name,
          phone: customer.phone,
          quotationNumber: quotation.number,
          linkUrl: null,
        }
      : null,
    ...state.figuresByQuotationId.get(quotation.id),
  };
}

export function createFakeEngagementApi({ backend, getCurrentUser }: FakeContext): EngagementApi {
  return {
    async getEngagement(quotationId) {
      const user = getCurrentUser();
      const quotation = backend.getDocument("quotations", quotationId) ?? throwNotFound();
      if (quotation.ownerId !== user.id && user.role !== "admin") throwNotFound();
      return buildEngagement(backend, quotation);
    },
    async listActivity() {
      const { id } = getCurrentUser();
      const { activity } = getEngagementState(backend);
      return activity.filter(({ ownerId }) => ownerId === id).map(({ entry }) => entry);
    },
    async listFollowUps() {
      const { id } = getCurrentUser();
      return getEngagementState(backend).followUps.filter(
        ({ quotationId }) => backend.getDocument("quotations", quotationId)?.ownerId === id,
      );
    },
  };
}
