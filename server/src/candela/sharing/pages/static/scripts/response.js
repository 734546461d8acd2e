import { showUpdateOffer } from "./liveUpdate.js";
import { readValue, writeValue } from "./storage.js";
import { getViewerId } from "./visit.js";

const REQUEST_TIMEOUT_MS = 15_000;

/** @type {Record<string, string>} */
const MESSAGES_BY_ERROR_CODE = {
  version_outdated:
    "This quotation has just been updated. Please look at the latest version first.",
  quotation_closed: "This quotation can no longer be accepted. Please contact us for a fresh one.",
  not_found: "This link has been turned off. Please contact us for a new one.",
  rate_limited: "We have your earlier replies. Please try again later, or give us a call.",
};
const FAILURE_MESSAGE = "That didn’t go through. Please check your connection and try again.";

/**
 * @param {HTMLFormElement} form
 * @returns {Promise<string | null>} The error code, or null on success.
 */
async function postResponse(form) {
  const fields = new FormData(form);
  try {
    const reply = await fetch(form.action, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({
        kind: fields.get("kind"),
        version: Number(fields.get("version")),
        note: fields.get("note"),
        viewerId: getViewerId(),
      }),
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
    });
    return reply.ok ? null : (await reply.json()).code;
  } catch {
    return "network_error";
  }
}

/**
 * @param {HTMLFormElement} form
 * @param {string} noteKey The storage key that keeps a typed note across reloads.
 */
function enableForm(form, noteKey) {
  const note = form.querySelector("textarea");
  const errorText = form.querySelector("[role=alert]");
  /** @type {HTMLButtonElement | null} */
  const submitButton = form.querySelector("[type=submit]");
  if (!note || !errorText || !submitButton) return;

  note.value = readValue(noteKey) ?? "";
  note.addEventListener("input", () => writeValue(noteKey, note.value));

  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    if (note.required && !note.value.trim()) {
      errorText.textContent = "Please tell us what you would like changed.";
      return;
    }
    submitButton.disabled = true;
    errorText.textContent = "";
    const errorCode = await postResponse(form);
    if (errorCode === null) {
      writeValue(noteKey, null);
      // The server renders the confirmation at the top of the page.
      window.scrollTo(0, 0);
      location.reload();
      return;
    }
    errorText.textContent = MESSAGES_BY_ERROR_CODE[errorCode] ?? FAILURE_MESSAGE;
    if (errorCode === "version_outdated") {
      showUpdateOffer();
      submitButton.hidden = true;
      form.querySelector("[data-reload]")?.removeAttribute("hidden");
    } else {
      submitButton.disabled = false;
    }
  });
}

/** Implements the `commandfor` attribute in browsers that predate it. */
function polyfillDialogCommands() {
  if ("commandForElement" in HTMLButtonElement.prototype) return;
  for (const button of Array.from(document.querySelectorAll("button[commandfor]"))) {
    const dialog = document.getElementById(button.getAttribute("commandfor") ?? "");
    if (!(dialog instanceof HTMLDialogElement)) continue;
    const isClose = button.getAttribute("command") === "close";
    button.addEventListener("click", () => (isClose ? dialog.close() : dialog.showModal()));
  }
}

/** @param {string} linkPath */
export function enableResponseForms(linkPath) {
  polyfillDialogCommands();
  for (const dialog of Array.from(document.querySelectorAll("dialog"))) {
    const form = dialog.querySelector("form");
    if (form) enableForm(form, `note.${dialog.id}.${linkPath}`);
  }
}
