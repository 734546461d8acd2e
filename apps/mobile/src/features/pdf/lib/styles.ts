import { PALETTES } from "@/lib/theme";

const { gray, accent, success, packshot } = PALETTES.light;

/**
 * The @page margins equal those that the printer adapter passes to iOS. Inter's tabular and
 * contextual glyphs stay off: in a PDF they cannot be searched or copied.
 */
export const BASE_STYLES = `
@page {
  size: A4;
  margin: 36pt 36pt 42pt;
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt Inter, sans-serif; color: ${gray[10]}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 8.5pt/1.45 Inter, sans-serif; color: ${gray[12]}; font-variant-ligatures: none; text-rendering: geometricPrecision; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2 { font-family: "Instrument Serif", serif; font-weight: 400; line-height: 1.1; }
b, th { font-weight: 600; }
.muted { color: ${gray[10]}; }
.lines { white-space: pre-line; }
.label { margin-bottom: 3pt; font-size: 7pt; font-weight: 600; text-transform: uppercase; color: ${gray[10]}; }
.photo { display: block; object-fit: cover; object-position: top; border-radius: 6pt; background: ${packshot}; }
.letterhead { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 14pt; border-bottom: 1.5pt solid ${accent[9]}; }
.brand { display: flex; align-items: center; gap: 10pt; }
.brand img { max-width: 110pt; max-height: 42pt; border-radius: 6pt; }
.brand h2 { font-size: 22pt; }
.company { flex: none; max-width: 45%; text-align: right; }
.contact { display: flex; justify-content: space-between; gap: 24pt; margin-top: 16pt; padding-top: 10pt; border-top: 0.5pt solid ${gray[5]}; break-inside: avoid; }
`;

export const QUOTATION_STYLES = `
.summary { display: flex; justify-content: space-between; gap: 24pt; margin: 18pt 0 16pt; }
.summary h1 { margin-bottom: 4pt; font-size: 26pt; }
.facts { flex: none; align-self: flex-start; min-width: 180pt; padding: 9pt 12pt; border-radius: 8pt; background: ${gray[2]}; }
.pair { display: flex; justify-content: space-between; gap: 16pt; padding: 1.5pt 0; }
.amount { text-align: right; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th { padding: 0 0 5pt 10pt; border-bottom: 0.75pt solid ${gray[12]}; font-size: 7pt; text-align: left; text-transform: uppercase; white-space: nowrap; }
td { padding: 7pt 0 7pt 10pt; border-bottom: 0.5pt solid ${gray[5]}; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; white-space: nowrap; }
td .photo { width: 68pt; height: 68pt; }
.description { width: 100%; }
.description b { font-size: 9.5pt; }
.specs { margin-top: 2pt; font-size: 7.5pt; line-height: 1.35; }
.specs > span { display: inline-block; margin-right: 6pt; }
.facts .amount { font-weight: 600; }
.note { margin-top: 3pt; padding-left: 6pt; border-left: 1.5pt solid ${accent[9]}; }
.saving { color: ${success}; }
.room { break-after: avoid; }
.room td { padding-top: 13pt; padding-bottom: 4pt; vertical-align: baseline; white-space: normal; }
.room .amount { white-space: nowrap; }
.room h2 { font-size: 15pt; }
.closing { display: flex; justify-content: space-between; align-items: flex-end; gap: 32pt; padding-top: 14pt; break-inside: avoid; }
.totals { flex: none; min-width: 220pt; padding: 10pt 14pt; border-radius: 8pt; background: ${gray[2]}; font-size: 9pt; }
.total { margin-top: 6pt; padding-top: 7pt; border-top: 0.75pt solid ${gray[7]}; font-size: 13pt; font-weight: 600; }
.terms h2 { margin: 18pt 0 5pt; font-size: 15pt; break-after: avoid; }
`;

export const LOOKBOOK_STYLES = `
h1 { margin: 18pt 0 2pt; font-size: 30pt; }
.light { display: flex; gap: 20pt; padding-top: 14pt; break-inside: avoid; }
.light .photo { flex: none; width: 184pt; height: 184pt; border-radius: 10pt; }
.details { flex: 1; }
.light h2 { margin: 2pt 0 6pt; font-size: 18pt; }
.spec { display: flex; justify-content: space-between; gap: 16pt; padding: 0.8pt 0; border-top: 0.5pt solid ${gray[4]}; font-size: 8pt; }
.spec :first-child { flex: none; max-width: 45%; }
.spec :last-child { text-align: right; }
`;
