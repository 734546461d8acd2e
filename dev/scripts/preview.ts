import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { DEV_DIRECTORY, LOCAL_DIRECTORY } from "./paths";
import { createExpoCommand, runProcess } from "./processes";

const EXPORT_DIRECTORY = path.join(LOCAL_DIRECTORY, "preview");

export async function exportPreview(): Promise<void> {
  await runProcess({
    ...createExpoCommand(DEV_DIRECTORY, [
      "export",
      "--platform=web",
      "--output-dir",
      EXPORT_DIRECTORY,
    ]),
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Serves the exported preview on loopback. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const server = createServer(
    sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true, maxAge: 3600 }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
