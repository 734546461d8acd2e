import type { FakeApp } from "./types";
import { readUploadedFiles } from "./uploads";

export function registerBoqRoutes(app: FakeApp): void {
  app.post("/boq", async (c) =>
    c.json(await c.var.api.boq.createScan(await readUploadedFiles(c, "pages")), 202),
  );
  app.get("/boq/:id", async (c) => c.json(await c.var.api.boq.getScan(c.req.param("id"))));
  app.post("/boq/:id/retry", async (c) => c.json(await c.var.api.boq.retryScan(c.req.param("id"))));
  app.post("/boq/:id/imported", async (c) =>
    c.json(await c.var.api.boq.markImported(c.req.param("id"))),
  );
}
