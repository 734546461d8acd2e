import { createFieldError } from "../errors";
import type { FakeApp } from "./types";
import { readUploadedFiles } from "./uploads";

export function registerSearchRoutes(app: FakeApp): void {
  app.post("/search/text", async (c) => {
    const { q } = await c.req.json<{ q: string }>();
    return c.json(await c.var.api.search.searchText(q));
  });
  app.post("/search/image", async (c) => {
    const [image] = await readUploadedFiles(c, "image");
    if (!image) throw createFieldError(422, "validation_error", "image", "Choose a photo.");
    return c.json(await c.var.api.search.searchImage(image));
  });
  app.post("/admin/reindex", async (c) => c.json(await c.var.api.search.startReindex(), 202));
  app.get("/admin/reindex", async (c) => c.json(await c.var.api.search.getIndexStatus()));
}
