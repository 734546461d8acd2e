import { failMotionJobs } from "@dev/fake-api/motion";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const VIDEO_LABEL = "Video of the lights coming on";

async function openWithFrames() {
  const app = await renderApp("/motion");
  for (const name of ["Add lights off photo", "Add lights on photo"]) {
    await pressButton(app, name);
    await pressButton(app, "Choose from gallery");
  }
  return app;
}

const waitForPolls = () => act(() => jest.advanceTimersByTimeAsync(4500));

async function openWithVideo() {
  const app = await openWithFrames();
  await pressButton(app, "Render");
  await waitForPolls();
  return app;
}

it("cannot render until both photos are chosen", async () => {
  const app = await renderApp("/motion");
  await pressButton(app, "Add lights off photo");
  await pressButton(app, "Take a photo");
  expect(screen.getByRole("button", { name: "Change lights off photo" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Render" })).toBeDisabled();
});

it("shows progress, then the video of the chosen duration", async () => {
  const app = await openWithFrames();
  await app.user.press(screen.getByRole("tab", { name: "7 s" }));
  await app.flushAsyncWork();
  await pressButton(app, "Render");
  expect(screen.getByRole("progressbar", { name: "Rendering" })).toBeOnTheScreen();

  await waitForPolls();
  expect(screen.getByLabelText(VIDEO_LABEL)).toBeOnTheScreen();
  expect(screen.getByText("7 seconds · ready to send")).toBeOnTheScreen();
});

it("shares the video as a local MP4 file", async () => {
  const app = await openWithVideo();
  const shareFile = jest.spyOn(app.device.sharing, "shareFile");
  await pressButton(app, "Share");
  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      mimeType: "video/mp4",
      uri: expect.stringMatching(/^file:.*\.mp4$/),
    }),
  );
});

it("saves the video to the gallery", async () => {
  const app = await openWithVideo();
  await pressButton(app, "Save");
  expect(screen.getByText("Saved to your gallery")).toBeOnTheScreen();
});

it("offers Settings when saving is denied", async () => {
  const app = await openWithVideo();
  jest.spyOn(app.device.photos, "saveVideo").mockResolvedValue("denied");
  const openAppSettings = jest.spyOn(app.device.links, "openAppSettings");
  await pressButton(app, "Save");
  await pressButton(app, "Open Settings");
  expect(openAppSettings).toHaveBeenCalled();
});

it("offers the gallery when the camera is denied", async () => {
  const app = await renderApp("/motion");
  jest.spyOn(app.device.photos, "takePhoto").mockResolvedValue({ status: "denied" });
  await pressButton(app, "Add lights on photo");
  await pressButton(app, "Take a photo");
  await pressButton(app, "Open gallery");
  expect(screen.getByRole("button", { name: "Change lights on photo" })).toBeOnTheScreen();
});

it("renders a failed job again on Retry", async () => {
  const app = await openWithFrames();
  await pressButton(app, "Render");
  failMotionJobs(app.backend, "This could not be finished. Try again.");
  await waitForPolls();
  expect(screen.getByText("Rendering failed")).toBeOnTheScreen();

  await pressButton(app, "Retry");
  await waitForPolls();
  expect(screen.getByLabelText(VIDEO_LABEL)).toBeOnTheScreen();
});

it("keeps the photos for a retry when there is no connection", async () => {
  const app = await openWithFrames();
  await app.setOnline(false);
  await pressButton(app, "Render");
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();

  await app.setOnline(true);
  await pressButton(app, "Retry");
  await waitForPolls();
  expect(screen.getByLabelText(VIDEO_LABEL)).toBeOnTheScreen();
});

it("still has the photos and the running job after a restart", async () => {
  const app = await openWithFrames();
  await pressButton(app, "Render");
  await app.restart("/motion");
  await waitForPolls();
  expect(screen.getByRole("button", { name: "Change lights off photo" })).toBeOnTheScreen();
  expect(screen.getByLabelText(VIDEO_LABEL)).toBeOnTheScreen();
});

it("moves the video to the recent list when an input changes", async () => {
  const app = await openWithVideo();
  await app.user.press(screen.getByRole("tab", { name: "3 s" }));
  await app.flushAsyncWork();
  expect(screen.getByRole("button", { name: "Render" })).toBeEnabled();

  await pressButton(app, /5-second video/);
  expect(screen.getByLabelText(VIDEO_LABEL)).toBeOnTheScreen();
});

it("deletes a recent video after confirmation", async () => {
  const app = await openWithVideo();
  await pressButton(app, "New video");
  await pressButton(app, /5-second video/);
  await pressButton(app, "Delete video");
  await pressButton(app, "Delete");
  expect(screen.queryByText("Recent videos")).toBeNull();
  expect(await app.api.motion.listJobs()).toEqual([]);
});
