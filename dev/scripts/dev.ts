import type { ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { DEV_DIRECTORY, LOCAL_DIRECTORY, MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import {
  createExpoCommand,
  findFreePort,
  runScript,
  startProcess,
  waitUntilReachable,
} from "./processes";
import { DEVELOPMENT_DATABASE_URL, startServer } from "./server";

const HOST = process.env.HOST || "0.0.0.0";
const PORT = Number(process.env.PORT || 8000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);

/** Returns the address at which a phone on the same network reaches this computer. */
function getReachableHost(): string {
  if (HOST !== "0.0.0.0") {
    return HOST;
  }
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|vEthernet|virbr|vmnet|vboxnet|utun|tun)/.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1"
  );
}

/** The key is kept so that sessions survive a restart. */
function loadSecretKey(): string {
  const keyPath = path.join(LOCAL_DIRECTORY, "secret-key");
  if (!existsSync(keyPath)) {
    mkdirSync(LOCAL_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyPath, "utf8");
}

function startRealServer(publicUrl: string, isEmpty: boolean): Promise<ChildProcess[]> {
  return startServer({
    host: HOST,
    port: PORT,
    isEmpty,
    environment: {
      DATABASE_URL: DEVELOPMENT_DATABASE_URL,
      SECRET_KEY: process.env.SECRET_KEY || loadSecretKey(),
      PUBLIC_URL: publicUrl,
      MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY || path.join(LOCAL_DIRECTORY, "media"),
    },
  });
}

async function startFakeServer(publicUrl: string): Promise<ChildProcess[]> {
  const server = startProcess({
    executable: process.execPath,
    args: ["--import", "tsx", "dev/fake-api/server.ts"],
    cwd: ROOT_DIRECTORY,
    environment: { HOST, PORT: String(PORT), PUBLIC_URL: publicUrl },
  });
  await waitUntilReachable(`http://127.0.0.1:${PORT}/health`, server);
  return [server];
}

function startPreview(): ChildProcess {
  return startProcess({
    ...createExpoCommand(DEV_DIRECTORY, ["start", "--localhost", `--port=${PREVIEW_PORT}`], {
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}`,
    }),
    // The terminal belongs to the phone's Expo, which prints the QR code and reads keys.
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function startPhoneBundler(apiUrl: string): ChildProcess {
  return startProcess({
    ...createExpoCommand(MOBILE_DIRECTORY, ["start"], { EXPO_PUBLIC_API_URL: apiUrl }),
    stdio: "inherit",
  });
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      fake: { type: "boolean", default: false },
      empty: { type: "boolean", default: false },
      "no-phone": { type: "boolean", default: false },
      "no-preview": { type: "boolean", default: false },
    },
  });
  await findFreePort(PORT).catch(() => {
    throw new Error(`Port ${PORT} is in use: stop that program, or set PORT.`);
  });

  const publicUrl = process.env.PUBLIC_URL || `http://${getReachableHost()}:${PORT}`;
  const processes = await (flags.fake
    ? startFakeServer(publicUrl)
    : startRealServer(publicUrl, flags.empty));

  console.log(`\nAPI and share links  ${publicUrl}`);
  if (!flags["no-preview"]) {
    processes.push(startPreview());
    console.log(`Browser preview      http://localhost:${PREVIEW_PORT}`);
  }
  console.log("Test logins          dev/demo/users.json\n");
  if (!flags["no-phone"]) {
    processes.push(startPhoneBundler(publicUrl));
  }

  // Exiting stops the other processes.
  const [exitCode] = await Promise.race(processes.map((child) => once(child, "exit")));
  process.exit(exitCode ?? 1);
}

runScript(main);
