import { measureOffset } from "../sheet-geometry.js";
import { useStrings } from "../strings.js";

const { translate } = useStrings;

/** Returns the page to preselect: the first map that the user is on, else the first map. */
export function findInitialPage(mapPages, position) {
  const isUserOnPage = (page) =>
    position && measureOffset(page.mainViewport, position).relation === "on";
  return mapPages.find(isUserOnPage) ?? mapPages[0];
}

/** Returns a page's frames as `{ viewport, label }`, the main one first. Files repeat or omit names. */
export function listPageFrames({ viewports, mainViewport }) {
  const otherViewports = viewports.filter(
    ({ index }) => index !== mainViewport.index,
  );
  const hasOwnName = (viewport) =>
    viewport.name &&
    viewports.filter((other) => other.name === viewport.name).length === 1;

  return [
    { viewport: mainViewport, label: translate("review.mainFrame") },
    ...otherViewports.map((viewport, index) => ({
      viewport,
      label: hasOwnName(viewport)
        ? viewport.name
        : translate("review.frame", { number: index + 2 }),
    })),
  ];
}

/**
 * Returns the chosen frame of each selected page, in page order, named so as to tell them apart.
 *
 * @param {object[]} mapPages
 * @param {{ mapName: string, pageIndexes: number[], viewportIndexByPage: Record<number, number> }} choices
 * @returns {{ name: string, page: object, viewport: object }[]}
 */
export function listChosenFrames(
  mapPages,
  { mapName, pageIndexes, viewportIndexByPage },
) {
  return mapPages
    .filter((page) => pageIndexes.includes(page.index))
    .map((page) => {
      const [mainFrame, ...otherFrames] = listPageFrames(page);
      const otherFrame = otherFrames.find(
        ({ viewport }) => viewport.index === viewportIndexByPage[page.index],
      );
      const needsPageNumber = pageIndexes.length > 1 || page !== mapPages[0];
      const pageName = needsPageNumber
        ? translate("review.pageName", {
            name: mapName,
            number: page.index + 1,
          })
        : mapName;

      if (!otherFrame)
        return { name: pageName, page, viewport: mainFrame.viewport };
      return {
        name: translate("review.frameName", {
          name: pageName,
          frame: otherFrame.label,
        }),
        page,
        viewport: otherFrame.viewport,
      };
    });
}
