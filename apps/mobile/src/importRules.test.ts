import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { preProcessFile } from "typescript";

const DEVICE_MODULES =
  /^(expo-(asset|clipboard|contacts|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|media-library|print|secure-store|sharing|video)|@react-native-(async-storage|community))\b/;

/** Each rule forbids the files that match `importers` to import the modules that match `modules`. */
const RULES = [
  {
    name: "the app imports nothing from dev/",
    importers: /./,
    modules: /^(@dev\/|@\/\.\.\/.*\bdev\/)/,
  },
  { name: "nothing imports a route", importers: /./, modules: /^@\/app\// },
  {
    name: "shared code imports no feature",
    importers: /^(api|components|device|lib)\//,
    modules: /^@\/features\//,
  },
  {
    name: "api, device and lib import no component",
    importers: /^(api|device|lib)\//,
    modules: /^@\/components\//,
  },
  {
    name: "sync imports no other feature",
    importers: /^features\/sync\//,
    modules: /^@\/features\/(?!sync\/)/,
  },
  {
    name: "a feature's rules import no React",
    importers: /^features\/[^/]+\/lib\//,
    modules: /^(react|react-native|expo-router)$|\/(components|hooks)\//,
  },
  {
    name: "only device/ imports device modules",
    importers: /^(?!device\/)/,
    modules: DEVICE_MODULES,
  },
  {
    name: "only the entry point imports the device adapters",
    importers: /^(?!device\/)/,
    modules: /^@\/device\/(?!types$)/,
  },
];

const SOURCE_FILES = readdirSync(__dirname, { recursive: true })
  .map((file) => file.replaceAll(path.sep, "/"))
  .filter((file) => /\.tsx?$/.test(file) && !file.includes(".test."));

function listImports(file) {
  const { importedFiles } = preProcessFile(readFileSync(path.join(__dirname, file), "utf8"));
  return importedFiles.map(({ fileName }) =>
    fileName.startsWith(".")
      ? `@/${path.posix.join(path.posix.dirname(file), fileName)}`
      : fileName,
  );
}

it.each(RULES)("$name", ({ importers, modules }) => {
  const violations = SOURCE_FILES.filter((file) => importers.test(file)).flatMap((file) =>
    listImports(file)
      .filter((module) => modules.test(module))
      .map((module) => `${file} imports ${module}`),
  );
  expect(violations).toEqual([]);
});

it("has no file for the browser", () => {
  expect(SOURCE_FILES.filter((file) => file.includes(".web."))).toEqual([]);
});
