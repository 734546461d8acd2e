import type { DocumentByType, DocumentType } from "@/api/sync";
import type { Company, QuotationVersion, User } from "@/api/types";
import { ADMIN, buildCompany, createFakeId, MEMBER, OTHER_MEMBER } from "./builders";

export type FakeSeed = { [Type in DocumentType]?: readonly DocumentByType[Type][] } & {
  users?: readonly User[];
  company?: Company;
};

/** `userId` is null for an event that goes to every signed-in user. */
type EventListener = (userId: string | null, name: string, payload: unknown) => void;

const DOCUMENT_TYPES = ["products", "customers", "quotations", "baskets"] as const;

export function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** The in-memory counterpart of the server's database, shared by any number of fake devices. */
export class FakeBackend {
  readonly users: User[];
  company: Company;
  /** Increases with every change that `GET /sync` reports. */
  revision = 0;
  /** Cursors from another epoch are answered with a reset. */
  epoch = createFakeId();
  syncPageSize = 500;
  readonly versionsByQuotationId = new Map<string, QuotationVersion[]>();
  /** Documents that were transferred away from `ownerId`. */
  readonly removals: {
    ownerId: string;
    type: "quotations" | "customers";
    id: string;
    revision: number;
  }[] = [];
  /** The `file:` or `data:` URI of each image, by media key. */
  readonly imageUriByKey = new Map<string, string>();
  private readonly documents: { [Type in DocumentType]: Map<string, DocumentByType[Type]> } = {
    products: new Map(),
    quotations: new Map(),
    customers: new Map(),
    baskets: new Map(),
  };
  private readonly stateByName = new Map<string, unknown>();
  private readonly listeners = new Set<EventListener>();

  constructor(seed: FakeSeed) {
    this.users = copyAsJson([...(seed.users ?? [MEMBER, OTHER_MEMBER, ADMIN])]);
    this.company = seed.company ?? buildCompany();
    for (const type of DOCUMENT_TYPES) {
      for (const document of seed[type] ?? []) this.storeDocument(type, document);
    }
  }

  /** Returns the document even if it is deleted. */
  getDocument<Type extends DocumentType>(type: Type, id: string): DocumentByType[Type] | undefined {
    return this.documents[type].get(id);
  }

  getDocuments<Type extends DocumentType>(type: Type): DocumentByType[Type][] {
    return this.getDocumentsWithDeleted(type).filter((document) => !document.deleted);
  }

  getDocumentsWithDeleted<Type extends DocumentType>(type: Type): DocumentByType[Type][] {
    return [...this.documents[type].values()];
  }

  /** Stores `document` as it is, with a new revision, and tells the devices to sync. */
  storeDocument<Type extends DocumentType>(
    type: Type,
    document: DocumentByType[Type],
  ): DocumentByType[Type] {
    const stored = { ...copyAsJson(document), revision: ++this.revision };
    this.documents[type].set(document.id, stored);
    this.emitEvent("ownerId" in document ? document.ownerId : null, "sync");
    return stored;
  }

  /** Tells every device to sync after a change of `company` or `users`. */
  announceChange(): void {
    this.revision += 1;
    this.emitEvent(null, "sync");
  }

  /** Returns a function that restores the present documents, as a backup would. */
  createBackup(): () => void {
    const backups = DOCUMENT_TYPES.map(
      (type) => [type, this.getDocumentsWithDeleted(type)] as const,
    );
    return () => {
      this.epoch = createFakeId();
      this.stateByName.delete("writeOutcomes");
      for (const [type, documents] of backups) {
        this.documents[type].clear();
        for (const document of documents) this.storeDocument(type, document);
      }
    };
  }

  /** Returns the state that a slice keeps under `name`, creating it on first use. */
  getState<State>(name: string, createState: () => State): State {
    if (!this.stateByName.has(name)) this.stateByName.set(name, createState());
    return this.stateByName.get(name) as State;
  }

  emitEvent(userId: string | null, name: string, payload?: unknown): void {
    for (const listener of [...this.listeners]) listener(userId, name, payload);
  }

  subscribe(listener: EventListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export function createFakeBackend(seed: FakeSeed = {}): FakeBackend {
  return new FakeBackend(seed);
}
