/** Scrolls an item that expands at the bottom edge, whose details would otherwise be off screen. */
export function revealExpandedDetails() {
  for (const details of Array.from(document.querySelectorAll("details"))) {
    details.addEventListener("toggle", () => {
      if (details.open) details.scrollIntoView({ block: "nearest" });
    });
  }
}
