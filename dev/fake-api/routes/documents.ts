import type { DocumentType } from "@/api/sync";
import type { FakeApp } from "./types";

export function registerDocumentRoutes(app: FakeApp): void {
  app.get("/sync", async (c) =>
    c.json(await c.var.api.sync.getChanges(c.req.query("since") || null)),
  );
  app.put("/docs/:type{products|quotations|customers|baskets}/:id", async (c) => {
    const { writeId, ...body } = await c.req.json();
    const type = c.req.param("type") as DocumentType;
    const document = { ...body, id: c.req.param("id") };
    return c.json(await c.var.api.sync.putDocument(type, document, writeId));
  });
  app.get("/quotations/:id/versions", async (c) =>
    c.json(await c.var.api.quotations.listVersions(c.req.param("id"))),
  );
  app.get("/users/:id/quotations", async (c) => {
    const offset = Number(c.req.query("offset") ?? 0);
    return c.json(await c.var.api.quotations.listMemberQuotations(c.req.param("id"), offset));
  });
}
