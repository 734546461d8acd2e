import type { ChildProcess, StdioOptions } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, openSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DEV_DIRECTORY, LOCAL_DIRECTORY } from "./paths";
import {
  createPythonCommand,
  type Environment,
  findFreePort,
  runProcess,
  startProcess,
  stopProcess,
  waitUntilReachable,
} from "./processes";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || "postgresql://localhost/candela_development";

const SCAN_MODEL_PATH = path.join(LOCAL_DIRECTORY, "scan-model.onnx");

interface ServerOptions {
  host: string;
  port: number;
  /** Must hold DATABASE_URL, SECRET_KEY, PUBLIC_URL and MEDIA_DIRECTORY. */
  environment: Environment;
  /** Skips the demo data. */
  isEmpty?: boolean;
  stdio?: StdioOptions;
}

function runDevScript(script: string, args: string[], environment?: Environment): Promise<void> {
  return runProcess(createPythonCommand([path.join(DEV_DIRECTORY, script), ...args], environment));
}

/** Creates, migrates and seeds the database as needed, then starts the API and the worker. */
export async function startServer(options: ServerOptions): Promise<ChildProcess[]> {
  const { host, port, isEmpty, stdio } = options;
  const environment = {
    CORS_ORIGINS: "*",
    // An empty value turns Scan off.
    SCAN_MODEL_PATH: process.env.SCAN_MODEL_PATH ?? SCAN_MODEL_PATH,
    ...options.environment,
  };
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  if (environment.SCAN_MODEL_PATH === SCAN_MODEL_PATH && !existsSync(SCAN_MODEL_PATH)) {
    await runDevScript("scan_model.py", [SCAN_MODEL_PATH]);
  }
  await runDevScript("demo/prepare.py", isEmpty ? ["--empty"] : [], environment);

  const flaskArgs = ["--app", "candela.app:create_app", "run", `--host=${host}`, `--port=${port}`];
  const api = startProcess({
    ...createPythonCommand(["-m", "flask", ...flaskArgs], environment),
    stdio,
  });
  const worker = startProcess({
    ...createPythonCommand(["-m", "candela.worker"], environment),
    stdio,
  });
  await waitUntilReachable(`http://127.0.0.1:${port}/health`, api);
  return [api, worker];
}

export interface ScratchServer {
  url: string;
  /** The variables that a Flask command needs in order to act on this server. */
  environment: Environment;
  stop(): Promise<void>;
}

/** Starts a server on loopback with its own database, for tests. It logs to .local/<name>.log. */
export async function startScratchServer(
  name: string,
  options: { isEmpty?: boolean; environment?: Environment } = {},
): Promise<ScratchServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(DEVELOPMENT_DATABASE_URL);
  databaseUrl.pathname += `_${name}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), "candela-media-"));
  const environment = {
    DATABASE_URL: databaseUrl.href,
    SECRET_KEY: randomBytes(32).toString("hex"),
    PUBLIC_URL: url,
    MEDIA_DIRECTORY: mediaDirectory,
    ...options.environment,
  };
  const dropDatabase = () => runDevScript("scripts/drop_database.py", [], environment);

  await dropDatabase();
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  const logFile = openSync(path.join(LOCAL_DIRECTORY, `${name}.log`), "w");
  const processes = await startServer({
    host: "127.0.0.1",
    port,
    environment,
    isEmpty: options.isEmpty,
    stdio: ["ignore", logFile, logFile],
  });
  return {
    url,
    environment,
    async stop() {
      await Promise.all(processes.map(stopProcess));
      await dropDatabase();
      rmSync(mediaDirectory, { recursive: true });
    },
  };
}
