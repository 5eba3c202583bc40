// Writes one contact sheet per symbol set to screenshots/, for checking the drawings by eye.
import { mkdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { renderItemIconSvg } from "@flankline/core/scene";
import { listItemBands, SYMBOL_SETS, SYMBOLS } from "@flankline/core/symbols";
import { Resvg } from "@resvg/resvg-js";

const OUTPUT_DIRECTORY = new URL("../screenshots/", import.meta.url);
const COLUMN_COUNT = 10;
const CELL_WIDTH_PT = 136;
const CELL_HEIGHT_PT = 92;
const ICON_SIZE = { widthPt: 124, heightPt: 60 };

/** Every NWCG line and point takes the same bands, so one of each shows them. */
const BANDED_CODES = ["nwcg-completed-hand-line", "nwcg-culvert"];

const fontFile = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf",
);

function listVariants({ code, geometry, statuses }) {
  const item = { type: geometry, symbolCode: code };
  const bands = BANDED_CODES.includes(code) ? listItemBands(item) : [];

  return [
    ...(statuses.length > 0 ? statuses : [""]),
    ...bands.map(({ status }) => status),
  ].map((status) => ({ ...item, status }));
}

function renderCell(item, index) {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH_PT + 6;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PT + 4;
  const caption = item.symbolCode.replace(/^\w+-/, "");
  return `<g transform="translate(${x} ${y})" font-size="9" text-anchor="middle">${renderItemIconSvg(item, ICON_SIZE)}<text x="62" y="71">${caption}</text><text x="62" y="82">${item.status}</text></g>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const set of SYMBOL_SETS) {
  const items = SYMBOLS.filter((symbol) => symbol.set === set).flatMap(
    listVariants,
  );
  const heightPt = Math.ceil(items.length / COLUMN_COUNT) * CELL_HEIGHT_PT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_WIDTH_PT}" height="${heightPt}">${items.map(renderCell).join("")}</svg>`;

  const renderer = new Resvg(svg, {
    background: "#DDE3CB",
    fitTo: { mode: "zoom", value: 2 },
    font: {
      loadSystemFonts: false,
      fontFiles: [fontFile],
      defaultFontFamily: "Rubik",
    },
  });
  await writeFile(
    new URL(`symbols-${set.toLowerCase()}.png`, OUTPUT_DIRECTORY),
    renderer.render().asPng(),
  );
}
