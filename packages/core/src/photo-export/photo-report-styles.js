import { lightColors } from "../design/index.js";

const {
  colorText,
  colorTextSecondary,
  colorBorder,
  colorSurfaceMuted,
  colorPrimary,
  colorAccent,
  colorWarning,
} = lightColors;

/** The report's style sheet. Two photos fit on an A4 or a Letter page, below the heading too. */
export const PHOTO_REPORT_CSS = `
@page { margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colorText}; font: 10pt/1.35 Rubik, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
header { padding-bottom: 4mm; border-bottom: 1pt solid ${colorText}; }
h1 { margin: 0; font-size: 20pt; font-weight: 600; line-height: 1.2; }
header p { margin: 1mm 0 0; color: ${colorTextSecondary}; }
article { padding: 6mm 0; border-bottom: 0.5pt solid ${colorBorder}; break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; align-items: flex-start; }
figure { flex: 0 0 62%; margin: 0 6mm 0 0; height: 84mm; line-height: 84mm; border-radius: 2mm; overflow: hidden; text-align: center; color: ${colorTextSecondary}; background: ${colorSurfaceMuted}; }
img { display: block; width: 100%; height: 100%; object-fit: contain; }
h2 { margin: 0; font-size: 13pt; font-weight: 600; }
.number { display: inline-block; margin-right: 2mm; padding: 0 2.2mm; border-radius: 1.5mm; color: ${colorAccent}; background: ${colorPrimary}; }
dl { margin: 0; }
dt { margin-top: 3mm; font-size: 8.5pt; color: ${colorTextSecondary}; }
dd { margin: 0; font-weight: 500; font-variant-numeric: tabular-nums; }
.approximate { margin: 3mm 0 0; color: ${colorWarning}; font-weight: 500; }
.note { margin: 3mm 0 0; white-space: pre-wrap; }
`;
