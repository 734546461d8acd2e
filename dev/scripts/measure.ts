import { readdirSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./paths";
import { type Command, createPythonCommand, runProcess, runScript } from "./processes";

const BENCHMARKS_DIRECTORY = path.join(ROOT_DIRECTORY, "benchmarks");

function createCommand(fileName: string): Command {
  const filePath = path.join(BENCHMARKS_DIRECTORY, fileName);
  const command = fileName.endsWith(".py")
    ? createPythonCommand([filePath])
    : { executable: process.execPath, args: ["--import", "tsx", filePath] };
  return { ...command, cwd: ROOT_DIRECTORY };
}

/** Usage: measure.ts <bench | eval> [name prefix]. Runs the matching files one at a time. */
async function main(): Promise<void> {
  const [kind, prefix = ""] = process.argv.slice(2);
  const pattern = new RegExp(`[._]${kind}\\.(tsx?|py)$`);
  const fileNames = readdirSync(BENCHMARKS_DIRECTORY).filter(
    (fileName) => pattern.test(fileName) && fileName.startsWith(prefix),
  );
  if (fileNames.length === 0) {
    throw new Error(`No ${kind} file in benchmarks/ starts with "${prefix}".`);
  }
  for (const fileName of fileNames) {
    console.log(`\n== ${fileName}`);
    await runProcess(createCommand(fileName)).catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
  }
}

runScript(main);
