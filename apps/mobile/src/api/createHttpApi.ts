import type { Api } from "./api";
import { createAuthApi } from "./auth";
import { createBoqApi } from "./boq";
import { createCatalogAdminApi } from "./catalogAdmin";
import { createCompanyApi } from "./company";
import { createEngagementApi } from "./engagement";
import { createHttpClient, type UploadFiles } from "./httpClient";
import { createMediaApi } from "./media";
import { createMotionApi } from "./motion";
import { createQuotationsApi } from "./quotations";
import { createSearchApi } from "./search";
import { createTokenSession } from "./session";
import { createSharingApi } from "./sharing";
import { openSocket } from "./socket";
import { createStatsApi } from "./stats";
import { createSyncApi } from "./sync";
import { createTeamApi } from "./team";
import { createTransport } from "./transport";

interface HttpApiOptions {
  baseUrl: string;
  files: UploadFiles;
}

export function createHttpApi({ baseUrl, files }: HttpApiOptions): Api {
  const rootUrl = baseUrl.replace(/\/+$/, "");
  const transport = createTransport(rootUrl);
  const session = createTokenSession((refreshToken) =>
    transport({ method: "POST", url: "/auth/refresh", data: { refreshToken } }),
  );
  const http = createHttpClient(transport, session, files);
  return {
    auth: createAuthApi(http, transport),
    boq: createBoqApi(http),
    catalogAdmin: createCatalogAdminApi(http),
    company: createCompanyApi(http),
    engagement: createEngagementApi(http),
    media: createMediaApi(http),
    motion: createMotionApi(http),
    quotations: createQuotationsApi(http),
    search: createSearchApi(http),
    sharing: createSharingApi(http),
    stats: createStatsApi(http),
    sync: createSyncApi(http),
    team: createTeamApi(http),
    session,
    openSocket: (listener) => openSocket(rootUrl, session, listener),
    resolveUrl: (url) => (url.startsWith("/") ? `${rootUrl}${url}` : url),
  };
}
