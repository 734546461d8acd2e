import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { createFieldError, throwNotFound } from "../errors";
import type { FakeApp } from "./types";
import { readUploadedFiles } from "./uploads";

async function readImage(uri: string): Promise<Buffer> {
  if (uri.startsWith("file:")) return readFile(fileURLToPath(uri));
  return Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");
}

export function registerMediaRoutes(app: FakeApp): void {
  app.post("/media", async (c) => {
    const [file] = await readUploadedFiles(c, "file");
    if (!file) throw createFieldError(422, "validation_error", "file", "Choose a picture.");
    return c.json(await c.var.api.media.uploadImage(file), 201);
  });
  app.get("/media/:key/:fileName", async (c) => {
    const uri = c.var.backend.imageUriByKey.get(c.req.param("key")) ?? throwNotFound();
    return c.body(new Uint8Array(await readImage(uri)), 200, { "Content-Type": "image/jpeg" });
  });
}
