import { revealExpandedDetails } from "./details.js";
import { watchForUpdates } from "./liveUpdate.js";
import { enablePrintButtons } from "./print.js";
import { enableResponseForms } from "./response.js";
import { startTracking } from "./tracking.js";

const { linkPath, isTracked, fingerprint } = document.body.dataset;

if (linkPath) {
  revealExpandedDetails();
  enablePrintButtons();
  enableResponseForms(linkPath);
  if (isTracked === "true") startTracking(linkPath);
  if (fingerprint) watchForUpdates(linkPath, fingerprint);
}
