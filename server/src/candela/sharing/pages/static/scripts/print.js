const IMAGE_TIMEOUT_MS = 5000;

/** Safari prints a lazy image that was never scrolled into view as a blank. */
async function loadPrintedImages() {
  /** @type {HTMLImageElement[]} */
  const images = Array.from(document.querySelectorAll("img[data-printed]"));
  for (const image of images) image.loading = "eager";
  await Promise.race([
    Promise.allSettled(images.map((image) => image.decode())),
    new Promise((resolve) => window.setTimeout(resolve, IMAGE_TIMEOUT_MS)),
  ]);
}

export function enablePrintButtons() {
  for (const button of Array.from(document.querySelectorAll("[data-print]"))) {
    button.addEventListener("click", async () => {
      await loadPrintedImages();
      window.print();
    });
  }
}
