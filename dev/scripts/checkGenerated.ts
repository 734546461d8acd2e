import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./paths";
import { runScript } from "./processes";

const GENERATED_FILES = ["server/openapi.json", "apps/mobile/src/api/schema.ts"];

function readGeneratedFile(file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, file), "utf8");
}

async function main(): Promise<void> {
  const previousContents = GENERATED_FILES.map(readGeneratedFile);
  execSync("npm run --silent generate", { cwd: ROOT_DIRECTORY, stdio: "inherit" });
  const staleFiles = GENERATED_FILES.filter(
    (file, index) => readGeneratedFile(file) !== previousContents[index],
  );
  if (staleFiles.length > 0) {
    throw new Error(`Regenerated stale files; commit them: ${staleFiles.join(", ")}`);
  }
}

runScript(main);
