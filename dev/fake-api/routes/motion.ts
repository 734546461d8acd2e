import { readFile } from "node:fs/promises";
import path from "node:path";
import { createFieldError, throwNotFound } from "../errors";
import { SAMPLE_VIDEO_URL } from "../motion";
import type { FakeApp } from "./types";
import { readUploadedFiles } from "./uploads";

const SAMPLE_VIDEO_PATH = path.join(__dirname, "../../demo/catalog/motion/pair-1.mp4");

export function registerMotionRoutes(app: FakeApp): void {
  app.post("/motion", async (c) => {
    const [offImage] = await readUploadedFiles(c, "offImage");
    const [onImage] = await readUploadedFiles(c, "onImage");
    if (!offImage || !onImage) {
      throw createFieldError(422, "validation_error", "offImage", "Choose two photos.");
    }
    const durationSec = Number((await c.req.parseBody()).durationSec);
    return c.json(await c.var.api.motion.createJob({ offImage, onImage, durationSec }), 202);
  });
  app.get("/motion", async (c) => c.json(await c.var.api.motion.listJobs()));
  app.get("/motion/:id", async (c) => {
    const jobs = await c.var.api.motion.listJobs();
    return c.json(jobs.find((job) => job.id === c.req.param("id")) ?? throwNotFound());
  });
  app.post("/motion/:id/retry", async (c) =>
    c.json(await c.var.api.motion.retryJob(c.req.param("id"))),
  );
  app.delete("/motion/:id", async (c) => {
    await c.var.api.motion.deleteJob(c.req.param("id"));
    return c.body(null, 204);
  });
  app.get(SAMPLE_VIDEO_URL, async (c) =>
    c.body(new Uint8Array(await readFile(SAMPLE_VIDEO_PATH)), 200, { "Content-Type": "video/mp4" }),
  );
}
