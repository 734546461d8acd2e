// File systems allow 255 bytes, and a Devanagari character takes three.
const MAX_CHARACTER_COUNT = 80;

/** Joins the non-empty `parts` into a name that file systems, file URIs and chat apps accept. */
export function createPdfFileName(parts: readonly (string | null | undefined)[]): string {
  const words = parts
    .map((part) => part?.replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ").trim())
    .filter(Boolean)
    .join(" - ");
  return `${Array.from(words).slice(0, MAX_CHARACTER_COUNT).join("").trim()}.pdf`;
}
