import type { Conflict, DocumentByType, DocumentType, SyncApi, SyncPage } from "@/api/sync";
import type { User } from "@/api/types";
import type { FakeBackend } from "./backend";
import type { FakeContext } from "./context";
import { throwNotFound } from "./errors";
import { writeDocument } from "./writeDocument";

function getChanges(backend: FakeBackend, user: User, cursor: string | null): SyncPage {
  const [epoch, revisionText] = cursor?.split(":") ?? [];
  const reset = Boolean(cursor) && epoch !== backend.epoch;
  const since = cursor && !reset ? Number(revisionText) : -1;

  function listChanged<Type extends DocumentType>(type: Type): DocumentByType[Type][] {
    return backend
      .getDocumentsWithDeleted(type)
      .filter((document) => document.revision > since)
      .filter((document) => !("ownerId" in document) || document.ownerId === user.id);
  }
  const changed = {
    products: listChanged("products"),
    quotations: listChanged("quotations"),
    customers: listChanged("customers"),
    baskets: listChanged("baskets"),
  };
  const revisions = Object.values(changed)
    .flatMap((documents) => documents.map(({ revision }) => revision))
    .sort((first, second) => first - second);
  const hasMore = revisions.length > backend.syncPageSize;
  const until = (hasMore && revisions[backend.syncPageSize - 1]) || backend.revision;
  const isOnPage = ({ revision }: { revision: number }): boolean =>
    revision > since && revision <= until;

  return {
    products: changed.products.filter(isOnPage),
    quotations: changed.quotations.filter(isOnPage),
    customers: changed.customers.filter(isOnPage),
    baskets: changed.baskets.filter(isOnPage),
    removed: backend.removals
      .filter((removal) => removal.ownerId === user.id && isOnPage(removal))
      .map(({ type, id }) => ({ type, id })),
    company: since === backend.revision ? null : backend.company,
    user,
    cursor: `${backend.epoch}:${until}`,
    hasMore,
    reset,
    serverTime: new Date().toISOString(),
  };
}

export function createFakeSyncApi(context: FakeContext): SyncApi {
  const { backend, getCurrentUser } = context;
  return {
    getChanges: async (cursor) => getChanges(backend, getCurrentUser(), cursor),
    async putDocument(type, document, writeId) {
      getCurrentUser();
      const outcomes = backend.getState("writeOutcomes", () => new Map<string, Conflict>());
      let conflict = writeId ? outcomes.get(writeId) : undefined;
      if (conflict === undefined) conflict = writeDocument(context, type, document);
      if (writeId) outcomes.set(writeId, conflict);
      return { ...(backend.getDocument(type, document.id) ?? throwNotFound()), conflict };
    },
  };
}
