import type { ApiSlices } from "@/api/api";
import { createFakeAuthApi } from "./auth";
import { createFakeBoqApi } from "./boq";
import { createFakeCatalogAdminApi } from "./catalogAdmin";
import { createFakeCompanyApi } from "./company";
import type { FakeContext } from "./context";
import { createFakeEngagementApi } from "./engagement";
import { createFakeMediaApi } from "./media";
import { createFakeMotionApi } from "./motion";
import { createFakeQuotationsApi } from "./quotations";
import { createFakeSearchApi } from "./search";
import { createFakeSharingApi } from "./sharing";
import { createFakeStatsApi } from "./stats";
import { createFakeSyncApi } from "./sync";
import { createFakeTeamApi } from "./team";

export function createFakeSlices(context: FakeContext): ApiSlices {
  return {
    auth: createFakeAuthApi(context),
    boq: createFakeBoqApi(context),
    catalogAdmin: createFakeCatalogAdminApi(context),
    company: createFakeCompanyApi(context),
    engagement: createFakeEngagementApi(context),
    media: createFakeMediaApi(context),
    motion: createFakeMotionApi(context),
    quotations: createFakeQuotationsApi(context),
    search: createFakeSearchApi(context),
    sharing: createFakeSharingApi(context),
    stats: createFakeStatsApi(context),
    sync: createFakeSyncApi(context),
    team: createFakeTeamApi(context),
  };
}
