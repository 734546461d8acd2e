import type { AuthApi } from "./auth";
import type { BoqApi } from "./boq";
import type { CatalogAdminApi } from "./catalogAdmin";
import type { CompanyApi } from "./company";
import type { EngagementApi } from "./engagement";
import type { MediaApi } from "./media";
import type { MotionApi } from "./motion";
import type { QuotationsApi } from "./quotations";
import type { SearchApi } from "./search";
import type { ApiSession } from "./session";
import type { SharingApi } from "./sharing";
import type { ServerEventListener } from "./socket";
import type { StatsApi } from "./stats";
import type { SyncApi } from "./sync";
import type { TeamApi } from "./team";

/** The server's routes, one slice per feature. Every method rejects with `ApiError`. */
export interface ApiSlices {
  auth: AuthApi;
  boq: BoqApi;
  catalogAdmin: CatalogAdminApi;
  company: CompanyApi;
  engagement: EngagementApi;
  media: MediaApi;
  motion: MotionApi;
  quotations: QuotationsApi;
  search: SearchApi;
  sharing: SharingApi;
  stats: StatsApi;
  sync: SyncApi;
  team: TeamApi;
}

export interface Api extends ApiSlices {
  session: ApiSession;
  /** Delivers the signed-in user's server events until the returned function is called. */
  openSocket(listener: ServerEventListener): () => void;
  /** Returns the absolute form of a server-relative `url`, and any other `url` unchanged. */
  resolveUrl(url: string): string;
}
