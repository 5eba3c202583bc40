import {
  getItemColour,
  getItemMarkerId,
  getItemStroke,
} from "../../symbols/index.js";

/** KML writes a colour as alpha, blue, green, red. */
function formatColour(colour, opacity = 1) {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
  const channels =
    alpha + colour.slice(5, 7) + colour.slice(3, 5) + colour.slice(1, 3);
  return `<color>${channels.toLowerCase()}</color>`;
}

/** Returns the path of a marker's image inside a KMZ archive. */
export function getIconPath(markerId) {
  return `icons/${markerId}.png`;
}

function formatPointStyle(item, hasIcons) {
  const colour = getItemColour(item) ? formatColour(item.colour) : "";
  if (item.type === "label")
    return `<IconStyle><scale>0</scale></IconStyle><LabelStyle>${colour}</LabelStyle>`;
  if (!hasIcons) return `<IconStyle>${colour}</IconStyle>`;

  const heading = item.rotationDeg
    ? `<heading>${item.rotationDeg}</heading>`
    : "";
  const icon = `<Icon><href>${getIconPath(getItemMarkerId(item))}</href></Icon>`;
  return `<IconStyle><scale>1.2</scale>${heading}${icon}<hotSpot x="0.5" y="0.5" xunits="fraction" yunits="fraction"/></IconStyle>`;
}

function formatStyleContent(item, hasIcons) {
  if (item.type === "point" || item.type === "label")
    return formatPointStyle(item, hasIcons);

  const {
    colour,
    widthPt,
    fillColour = colour,
    fillOpacity = 0,
  } = getItemStroke(item);
  const lineStyle = `<LineStyle>${formatColour(colour)}<width>${widthPt}</width></LineStyle>`;
  return item.type === "line"
    ? lineStyle
    : `${lineStyle}<PolyStyle>${formatColour(fillColour, fillOpacity)}</PolyStyle>`;
}

/**
 * Builds one shared style for each distinct appearance among `items`.
 *
 * @returns {Promise<{ stylesXml: string, styleIds: string[] }>} `styleIds` is parallel to `items`.
 */
export async function buildKmlStyles(items, { hasIcons, task }) {
  const idsByAppearance = new Map();
  const styleIds = [];
  let stylesXml = "";

  await task.forEach(items, (item) => {
    const appearance = `${item.type}|${item.symbolCode}|${item.status}|${item.colour}|${item.rotationDeg}`;
    if (!idsByAppearance.has(appearance)) {
      const id = `style${idsByAppearance.size + 1}`;
      idsByAppearance.set(appearance, id);
      stylesXml += `<Style id="${id}">${formatStyleContent(item, hasIcons)}</Style>\n`;
    }
    styleIds.push(idsByAppearance.get(appearance));
  });

  return { stylesXml, styleIds };
}
