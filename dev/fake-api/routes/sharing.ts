import type { FakeApp } from "./types";

export function registerSharingRoutes(app: FakeApp): void {
  app.post("/share/quote", async (c) => {
    const { quotationId } = await c.req.json();
    return c.json(await c.var.api.sharing.shareQuotation(quotationId));
  });
  app.post("/share/lookbook", async (c) => {
    const { productIds } = await c.req.json();
    return c.json(await c.var.api.sharing.shareLookbook(productIds));
  });
  app.get("/share/links", async (c) => {
    const { ownerId = "", offset = "0" } = c.req.query();
    return c.json(await c.var.api.sharing.listLookbookLinks({ ownerId, offset: Number(offset) }));
  });
  app.delete("/share/links/:token", async (c) => {
    await c.var.api.sharing.revokeLink(c.req.param("token"));
    return c.body(null, 204);
  });
  app.post("/share/links/:token/preview", async (c) =>
    c.json({ url: await c.var.api.sharing.createPreviewUrl(c.req.param("token")) }),
  );
}
