import { expect, test } from "@playwright/test";
import { createMember, getApiUrl } from "../support/api";
import { denyPermission, openApp, signIn } from "../support/app";
import { capture } from "../support/capture";
import { pickDemoImages, pressButton } from "../support/files";

test("motion", async ({ page, context }) => {
  await signIn(page, await createMember());
  await openApp(page, "/motion");
  await expect(page.getByText("Show the light coming on")).toBeVisible();
  await capture(page, "motion-empty");
  await denyPermission(page, "camera");
  await pressButton(page, "Add lights off photo");
  await capture(page, "motion-photo-source");
  await pressButton(page, "Take a photo");
  await capture(page, "motion-camera-denied");
  await pressButton(page, "Cancel");

  await pickDemoImages(page, "Add lights off photo", "motion/pair-1-off.jpg");
  await pickDemoImages(page, "Add lights on photo", "motion/pair-1-on.jpg");
  await expect(page.getByText("Ready to render")).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, "Render");
  await capture(page, "motion-offline");
  await context.setOffline(false);
  await pressButton(page, "Retry");
  await expect(page.getByText("5 seconds · ready to send")).toBeVisible({ timeout: 120_000 });
  await capture(page, "motion-done");

  await pressButton(page, "New video");
  await page.getByText("Recent videos").scrollIntoViewIfNeeded();
  await capture(page, "motion-recent");
  await pressButton(page, /^5-second video/);
  await capture(page, "motion-recent-video");

  // A real job is in these states too briefly, or too rarely, to capture.
  for (const status of ["rendering", "failed"]) {
    await page.route(`${getApiUrl()}/motion`, async (route) => {
      const response = await route.fetch();
      const [job] = await response.json();
      const error = "This could not be finished. Try again.";
      const json = [{ ...job, status, error, progress: 0.62, videoUrl: null }];
      await route.fulfill({ response, json });
    });
    await openApp(page, "/motion");
    await pressButton(page, /^5-second video/);
    await capture(page, `motion-${status}`);
  }
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
