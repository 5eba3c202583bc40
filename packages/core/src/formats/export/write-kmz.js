import { getItemMarkerId, renderMarkerSvg } from "../../symbols/index.js";
import { writeCompressedZip } from "../zip/write-compressed-zip.js";
import { getIconPath } from "./kml-styles.js";
import { writeKml } from "./write-kml.js";

const ICON_SIZE_PX = 96;

/** Writes a KMZ archive: `doc.kml` first, as viewers require, then an image of each symbol used. */
export async function writeKmz({ mapName, items, rasterizeSvg, task }) {
  const kml = await writeKml({
    mapName,
    items,
    hasIcons: true,
    task: task.createSubtask(0, 0.3),
  });
  const entries = [{ path: "doc.kml", content: kml.bytes }];

  const markerIds = [
    ...new Set(
      items.filter((item) => item.type === "point").map(getItemMarkerId),
    ),
  ];
  const iconTask = task.createSubtask(0.3, 0.6);
  for (const [index, markerId] of markerIds.entries()) {
    const svg = renderMarkerSvg(markerId, { sizePx: ICON_SIZE_PX });
    const content = await rasterizeSvg({
      svg,
      widthPx: ICON_SIZE_PX,
      heightPx: ICON_SIZE_PX,
    });
    entries.push({ path: getIconPath(markerId), content });
    await iconTask.reportProgress((index + 1) / markerIds.length);
  }

  return {
    bytes: await writeCompressedZip(entries, task.createSubtask(0.6, 1)),
  };
}
