import { createFieldError } from "../errors";
import type { FakeApp } from "./types";
import { readUploadedFiles } from "./uploads";

export function registerCatalogAdminRoutes(app: FakeApp): void {
  app.post("/admin/price-lists", async (c) => {
    const [file] = await readUploadedFiles(c, "file");
    if (!file) throw createFieldError(422, "validation_error", "file", "Choose a file.");
    return c.json(await c.var.api.catalogAdmin.uploadPriceList(file), 201);
  });
  app.post("/admin/price-lists/:id/preview", async (c) =>
    c.json(await c.var.api.catalogAdmin.previewPriceList(c.req.param("id"), await c.req.json())),
  );
  app.post("/admin/price-lists/:id/import", async (c) =>
    c.json(await c.var.api.catalogAdmin.importPriceList(c.req.param("id"), await c.req.json())),
  );
}
