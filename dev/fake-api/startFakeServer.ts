import { once } from "node:events";
import type { Server as HttpServer } from "node:http";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { Server } from "socket.io";
import { ApiError } from "@/api/errors";
import type { FakeBackend } from "./backend";
import { createFakeContext } from "./context";
import { throwNotFound } from "./errors";
import { registerAccountRoutes } from "./routes/accounts";
import { registerBoqRoutes } from "./routes/boq";
import { registerCatalogAdminRoutes } from "./routes/catalogAdmin";
import { registerDocumentRoutes } from "./routes/documents";
import { registerEngagementRoutes } from "./routes/engagement";
import { registerMediaRoutes } from "./routes/media";
import { registerMotionRoutes } from "./routes/motion";
import { registerSearchRoutes } from "./routes/search";
import { registerSharingRoutes } from "./routes/sharing";
import { registerStatsRoutes } from "./routes/stats";
import type { FakeApp } from "./routes/types";
import { authenticateToken } from "./sessions";
import { createFakeSlices } from "./slices";

interface FakeServer {
  port: number;
  close(): Promise<void>;
}

function createApp(backend: FakeBackend): FakeApp {
  const app: FakeApp = new Hono();
  app.use(cors());
  app.use((c, next) => {
    const token = c.req.header("Authorization")?.replace("Bearer ", "");
    c.set("backend", backend);
    c.set("api", createFakeSlices(createFakeContext(backend, () => token)));
    return next();
  });
  app.onError((error, c) => {
    if (error instanceof ApiError) {
      const { code, message, details, status } = error;
      return c.json({ code, message, details }, status as ContentfulStatusCode);
    }
    console.error(error);
    return c.json({ code: "internal_error", message: "Something went wrong." }, 500);
  });
  app.notFound(throwNotFound);

  app.get("/health", (c) => c.json({ status: "ok" }));
  registerAccountRoutes(app);
  registerDocumentRoutes(app);
  registerBoqRoutes(app);
  registerCatalogAdminRoutes(app);
  registerEngagementRoutes(app);
  registerMotionRoutes(app);
  registerSearchRoutes(app);
  registerSharingRoutes(app);
  registerStatsRoutes(app);
  registerMediaRoutes(app);
  return app;
}

function attachSockets(httpServer: HttpServer, backend: FakeBackend): Server {
  const sockets = new Server(httpServer, { cors: { origin: "*" } });
  sockets.use((socket, next) => {
    try {
      socket.join(authenticateToken(backend, socket.handshake.auth.token).user.id);
      next();
    } catch (error) {
      next(new Error((error as ApiError).code));
    }
  });
  backend.subscribe((userId, name, payload) => {
    (userId ? sockets.to(userId) : sockets).emit(name, payload);
  });
  return sockets;
}

/** Serves `backend` over HTTP and Socket.IO. Port 0 selects a free port. */
export async function startFakeServer(
  backend: FakeBackend,
  address: { hostname: string; port: number },
): Promise<FakeServer> {
  const httpServer = serve({ fetch: createApp(backend).fetch, ...address }) as HttpServer;
  const sockets = attachSockets(httpServer, backend);
  await once(httpServer, "listening");
  return { port: (httpServer.address() as AddressInfo).port, close: () => sockets.close() };
}
