import { exportPreview, servePreview } from "@dev/scripts/preview";
import { startScratchServer } from "@dev/scripts/server";

/** Starts a seeded server and the exported preview, unless E2E_REUSE selects `npm run dev`'s. */
export default async function startEnvironment() {
  if (process.env.E2E_REUSE) {
    process.env.E2E_API_URL = `http://127.0.0.1:${process.env.PORT || 8000}`;
    process.env.E2E_PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT || 8082}`;
    return undefined;
  }
  const [server] = await Promise.all([startScratchServer("e2e"), exportPreview()]);
  const preview = await servePreview();
  process.env.E2E_API_URL = server.url;
  process.env.E2E_PREVIEW_URL = preview.url;
  return async () => {
    preview.stop();
    await server.stop();
  };
}
