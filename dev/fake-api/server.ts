import { createDemoBackend } from "./demoBackend";
import { startFakeServer } from "./startFakeServer";

// All interfaces, so that a phone on the same network can connect.
const address = { hostname: process.env.HOST ?? "0.0.0.0", port: Number(process.env.PORT ?? 8000) };

void startFakeServer(createDemoBackend(), address).then(({ port }) => {
  console.log(`Fake server listening on port ${port}. Its data is lost when it stops.`);
});
