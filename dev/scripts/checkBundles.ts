import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MOBILE_DIRECTORY } from "./paths";
import { createExpoCommand, runProcess, runScript } from "./processes";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_ENTRY = "/apps/mobile/index.ts";
const DEVELOPMENT_MODULE = /^\/(dev|e2e|benchmarks)\/|^\/apps\/.*\.test\.|@candela\/dev\//;

function readBundledModules(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

/** Exports the phone bundles, and fails if either holds development code. */
async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "candela-export-"));
  const args = [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    "--source-maps",
    `--output-dir=${outputDirectory}`,
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ];
  await runProcess({
    ...createExpoCommand(MOBILE_DIRECTORY, args, {
      EXPO_PUBLIC_API_URL: "https://candela.invalid",
    }),
    stdio: ["ignore", "ignore", "inherit"],
  });

  for (const platform of PLATFORMS) {
    const modules = readBundledModules(outputDirectory, platform);
    if (!modules.includes(PRODUCTION_ENTRY)) {
      throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
    }
    const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE.test(module));
    if (developmentModules.length > 0) {
      throw new Error(`The ${platform} bundle holds ${developmentModules.join(", ")}`);
    }
    console.log(`${platform}: ${modules.length} modules, none from dev/`);
  }
  rmSync(outputDirectory, { recursive: true });
}

runScript(main);
