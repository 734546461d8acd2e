import { recordOpen } from "../engagement";
import { throwNotFound } from "../errors";
import type { FakeApp } from "./types";

export function registerEngagementRoutes(app: FakeApp): void {
  app.get("/engagement/:id", async (c) =>
    c.json(await c.var.api.engagement.getEngagement(c.req.param("id"))),
  );
  app.get("/activity", async (c) => c.json(await c.var.api.engagement.listActivity()));
  app.get("/follow-ups", async (c) => c.json(await c.var.api.engagement.listFollowUps()));
  // Counts each `open` of a quotation link and ignores the other events.
  app.post("/s/:token/events", async (c) => {
    const { backend } = c.var;
    const quotation = backend
      .getDocuments("quotations")
      .find(({ shareToken }) => shareToken === c.req.param("token"));
    const { kind } = await c.req.json();
    if (kind === "open") recordOpen(backend, quotation?.id ?? throwNotFound());
    return c.body(null, 204);
  });
}
