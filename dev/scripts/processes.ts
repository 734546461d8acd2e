import { type ChildProcess, execFileSync, type StdioOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SERVER_DIRECTORY } from "./paths";

export type Environment = Record<string, string | undefined>;

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  ORT_DISABLE_TELEMETRY: "1",
};
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

/** A child process failed after printing its own explanation. */
class ProcessError extends Error {}

export interface Command {
  executable: string;
  args: string[];
  cwd: string;
  environment?: Environment;
  stdio?: StdioOptions;
}

let pythonPath: string | undefined;

function getPythonPath(): string {
  try {
    pythonPath ??= path.resolve(
      SERVER_DIRECTORY,
      execFileSync("poetry", ["env", "info", "--executable"], {
        cwd: SERVER_DIRECTORY,
        encoding: "utf8",
        stdio: ["ignore", "pipe", "ignore"],
      }).trim(),
    );
    return pythonPath;
  } catch {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
}

export function createPythonCommand(args: string[], environment?: Environment): Command {
  return { executable: getPythonPath(), args, cwd: SERVER_DIRECTORY, environment };
}

export function createExpoCommand(cwd: string, args: string[], environment?: Environment): Command {
  return {
    executable: process.execPath,
    args: [require.resolve("expo/bin/cli"), ...args],
    cwd,
    environment,
  };
}

export function startProcess({ executable, args, cwd, environment, stdio }: Command): ChildProcess {
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: stdio ?? ["ignore", "inherit", "inherit"],
  });
  const killChild = () => child.kill();
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));
  return child;
}

export async function runProcess(command: Command): Promise<void> {
  const [exitCode] = await once(startProcess(command), "exit");
  if (exitCode !== 0) {
    throw new ProcessError(`${command.args.join(" ")} exited with code ${exitCode}`);
  }
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill("SIGKILL"), SHUTDOWN_TIMEOUT_MS);
  child.kill();
  await once(child, "exit");
  clearTimeout(killTimer);
}

/** Waits until `url` answers, and fails as soon as `child`, which serves it, exits. */
export async function waitUntilReachable(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (hasExited(child)) {
      throw new ProcessError(`The process that serves ${url} exited with code ${child.exitCode}`);
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(200);
  }
}

/** Returns `port` if it is free, or any free port for 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  const { port: freePort } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return freePort;
}

/** Runs a script's `main`, and reports its failure in one line. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => process.exit(130));
  }
  main().catch((error: Error) => {
    if (!(error instanceof ProcessError)) {
      console.error(error.message);
    }
    process.exit(1);
  });
}
