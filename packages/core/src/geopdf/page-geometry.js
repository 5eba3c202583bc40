import { PDFName } from "@cantoo/pdf-lib";
import { applyAffine } from "./affine.js";
import { readNumbers, readPlainValue } from "./pdf-values.js";
import {
  clipRing,
  convertBoxToRing,
  getBoundingBox,
  groupIntoPairs,
  measureRingArea,
} from "./rings.js";

/**
 * @typedef {object} PageGeometry
 * @property {import("./rings.js").Box} cropBox The visible area, in user space.
 * @property {0 | 90 | 180 | 270} rotation Clockwise, for display.
 * @property {number} userUnit Points per user-space unit.
 * @property {number} widthPt As displayed.
 * @property {number} heightPt As displayed.
 */

/** PDFium's default for a page with no valid MediaBox. */
const US_LETTER_BOX = [0, 0, 612, 792];

function readAttribute(pageNode, key) {
  return readPlainValue(
    pageNode.context,
    pageNode.getInheritableAttribute(PDFName.of(key)),
  );
}

function readBox(pageNode, key) {
  const values = readNumbers(readAttribute(pageNode, key));
  const isValid =
    values.length === 4 && values[0] !== values[2] && values[1] !== values[3];
  return isValid ? getBoundingBox(groupIntoPairs(values)) : null;
}

function readVisibleBox(pageNode) {
  const mediaBox = readBox(pageNode, "MediaBox") ?? US_LETTER_BOX;
  const cropBox = readBox(pageNode, "CropBox") ?? mediaBox;
  const intersection = clipRing(convertBoxToRing(cropBox), mediaBox);
  return measureRingArea(intersection) > 0
    ? getBoundingBox(intersection)
    : mediaBox;
}

/** @returns {PageGeometry} */
export function readPageGeometry(pageNode) {
  const cropBox = readVisibleBox(pageNode);
  const quarterTurns = Math.trunc(readAttribute(pageNode, "Rotate") / 90) || 0;
  const rotation = (((quarterTurns % 4) + 4) % 4) * 90;
  const declaredUserUnit = Number(readAttribute(pageNode, "UserUnit"));
  const userUnit = declaredUserUnit > 0 ? declaredUserUnit : 1;

  const size = [
    (cropBox[2] - cropBox[0]) * userUnit,
    (cropBox[3] - cropBox[1]) * userUnit,
  ];
  const [widthPt, heightPt] = rotation % 180 === 0 ? size : size.reverse();
  return { cropBox, rotation, userUnit, widthPt, heightPt };
}

/** From fractions of the CropBox (y up) to fractions of the displayed page (y down). */
const DISPLAY_TRANSFORMS_BY_ROTATION = {
  0: [1, 0, 0, -1, 0, 1],
  90: [0, 1, 1, 0, 0, 0],
  180: [-1, 0, 0, 1, 1, 0],
  270: [0, -1, -1, 0, 1, 1],
};

/**
 * Locates a user-space point on an image of the page, as fractions from its top left corner.
 *
 * @param {PageGeometry} page
 */
export function convertPagePointToImageFraction({ cropBox, rotation }, [x, y]) {
  const [left, bottom, right, top] = cropBox;
  const fraction = [(x - left) / (right - left), (y - bottom) / (top - bottom)];
  return applyAffine(DISPLAY_TRANSFORMS_BY_ROTATION[rotation], fraction);
}
