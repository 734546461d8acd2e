const POLL_INTERVAL_MS = 5000;

/** Offers the update instead of applying it, so the page never changes under the reader. */
export function showUpdateOffer() {
  document.querySelector("#update-offer")?.removeAttribute("hidden");
}

/**
 * Polls while the page is visible, until its content on the server differs from `fingerprint`.
 *
 * @param {string} linkPath
 * @param {string} fingerprint
 */
export function watchForUpdates(linkPath, fingerprint) {
  async function checkStatus() {
    if (document.visibilityState !== "visible") return;
    try {
      const reply = await fetch(`${linkPath}/status`);
      // The link was revoked, and a reload shows whom to contact.
      if (reply.status === 404) location.reload();
      else if (reply.ok && (await reply.json()).fingerprint !== fingerprint) showUpdateOffer();
    } catch {
      // The next poll retries.
    }
  }

  window.setInterval(checkStatus, POLL_INTERVAL_MS);
  document.addEventListener("visibilitychange", checkStatus);
  for (const button of Array.from(document.querySelectorAll("[data-reload]"))) {
    button.addEventListener("click", () => location.reload());
  }
}
