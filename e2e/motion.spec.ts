import { expect, type Locator, test } from "@playwright/test";
import { createClient, createMember } from "./support/api";
import { openApp, openTab, signIn, waitForDeviceCall } from "./support/app";
import { pickDemoImages, pressButton } from "./support/files";

/** Returns the mean red value of the decoded frame at `seconds`. */
function measureBrightness(video: Locator, seconds: number): Promise<number> {
  return video.evaluate(async (player: HTMLVideoElement, time) => {
    // A canvas cannot read a video from another origin, so this decodes a local copy.
    const copy = document.createElement("video");
    copy.src = URL.createObjectURL(await (await fetch(player.src, { cache: "reload" })).blob());
    await new Promise((resolve) => copy.addEventListener("loadeddata", resolve));
    copy.currentTime = time;
    await new Promise((resolve) => copy.addEventListener("seeked", resolve));
    const context = new OffscreenCanvas(32, 32).getContext("2d");
    context?.drawImage(copy, 0, 0, 32, 32);
    const reds = context?.getImageData(0, 0, 32, 32).data.filter((_, index) => index % 4 === 0);
    return (reds?.reduce((sum, red) => sum + red, 0) ?? 0) / (32 * 32);
  }, seconds);
}

test("two images at 5 seconds give a playable 5-second video that can be shared", async ({
  page,
}) => {
  const member = await createMember();
  await signIn(page, member);
  await openTab(page, "More");
  await pressButton(page, /^Motion/);
  await pickDemoImages(page, "Add lights off photo", "motion/pair-2-off.jpg");
  await pickDemoImages(page, "Add lights on photo", "motion/pair-2-on.jpg");
  await page.getByRole("tab", { name: "5 s" }).click();
  await pressButton(page, "Render");
  await expect(page.getByRole("progressbar", { name: "Rendering" })).toBeVisible();

  // The job survives a restart of the app.
  await openApp(page, "/motion");
  const video = page.getByLabel("Video of the lights coming on");
  await expect(video).toBeVisible({ timeout: 120_000 });
  await expect(video).toHaveJSProperty("duration", 5);
  // A busy browser can report a seek before it has a frame to draw, which measures as 0.
  await expect(async () => {
    const firstBrightness = await measureBrightness(video, 0.01);
    expect(firstBrightness).toBeGreaterThan(0);
    expect(await measureBrightness(video, 4.99)).toBeGreaterThan(1.5 * firstBrightness);
  }).toPass({ timeout: 60_000 });
  const jobs = await (await createClient(member)).request("GET", "/motion");
  expect(jobs).toMatchObject([{ status: "done", durationSec: 5 }]);

  await pressButton(page, "Share");
  expect(await waitForDeviceCall(page, "shareFile")).toBeTruthy();
  await pressButton(page, "Save");
  await expect(page.getByText("Saved to your gallery")).toBeVisible();
});
