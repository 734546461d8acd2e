import { readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import type { Product, User } from "@/api/types";
import { createFakeBackend, type FakeBackend } from "./backend";
import { buildCompany, buildProduct, buildUser } from "./builders";
import { storeImage } from "./media";
import { setPassword } from "./sessions";
import { createQuotePrefix } from "./team";

type DemoUser = Pick<User, "name" | "email" | "role"> & { password: string };
type DemoProduct = Partial<Product> & { catalogImages: string[]; renderImages: string[] };

const DEMO_DIRECTORY = path.join(__dirname, "../demo");

function readDemoFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(DEMO_DIRECTORY, relativePath), "utf8"));
}

/** Returns a backend that holds the demo users and the demo catalog. */
export function createDemoBackend(): FakeBackend {
  const backend = createFakeBackend({
    users: [],
    company: buildCompany({ name: "Demo Lighting" }),
  });
  for (const { name, email, role, password } of readDemoFile<DemoUser[]>("users.json")) {
    const quotePrefix = createQuotePrefix(name, backend.users);
    const user = buildUser({ name, email, role, quotePrefix });
    backend.users.push(user);
    setPassword(backend, user.id, password);
  }

  const storeDemoImage = (imagePath: string): string =>
    storeImage(backend, pathToFileURL(path.join(DEMO_DIRECTORY, "catalog", imagePath)).href);
  for (const demoProduct of readDemoFile<DemoProduct[]>("catalog/products.json")) {
    const { catalogImages, renderImages, ...fields } = demoProduct;
    const product = buildProduct({
      ...fields,
      catalogImageUrls: catalogImages.map(storeDemoImage),
      renderImageUrls: renderImages.map(storeDemoImage),
    });
    backend.storeDocument("products", product);
  }
  return backend;
}
