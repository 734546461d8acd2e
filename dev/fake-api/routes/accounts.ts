import { issueToken } from "../sessions";
import type { FakeApp } from "./types";

export function registerAccountRoutes(app: FakeApp): void {
  app.post("/auth/login", async (c) => {
    const { email, password } = await c.req.json();
    return c.json(await c.var.api.auth.signIn(email, password));
  });
  app.post("/auth/refresh", async (c) =>
    c.json(issueToken(c.var.backend, (await c.req.json()).refreshToken)),
  );
  app.post("/auth/logout", async (c) => {
    await c.var.api.auth.signOut((await c.req.json()).refreshToken);
    return c.body(null, 204);
  });
  app.post("/auth/password", async (c) => {
    await c.var.api.auth.changePassword(await c.req.json());
    return c.body(null, 204);
  });
  app.post("/auth/reauthenticate", async (c) => {
    await c.var.api.auth.reauthenticate((await c.req.json()).password);
    return c.body(null, 204);
  });
  app.patch("/auth/profile", async (c) =>
    c.json(await c.var.api.auth.updateProfile(await c.req.json())),
  );

  app.get("/users", async (c) => c.json(await c.var.api.team.listUsers()));
  app.post("/users", async (c) => c.json(await c.var.api.team.createUser(await c.req.json()), 201));
  app.patch("/users/:id", async (c) =>
    c.json(await c.var.api.team.updateUser(c.req.param("id"), await c.req.json())),
  );
  app.post("/users/:id/transfer", async (c) =>
    c.json(await c.var.api.team.transferQuotations(c.req.param("id"), await c.req.json())),
  );
  app.put("/company", async (c) =>
    c.json(await c.var.api.company.updateCompany(await c.req.json())),
  );
}
