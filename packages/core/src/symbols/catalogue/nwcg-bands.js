/**
 * @typedef {object} Band NWCG's secondary symbology: a colour under a line or a point.
 * @property {string} status Stored in items as `status`, which NWCG symbols do not otherwise use.
 * @property {string} colour
 * @property {number} widthPt Its width under a line.
 * @property {boolean} [isRing] Whether a point gets a ring and not a disc.
 */

/** @type {Band[]} NWCG's `RepairStatus`, for lines and points. */
export const REPAIR_BANDS = [
  { status: "needs-assessment", colour: "#C000F0" },
  { status: "repair-needed", colour: "#F00000" },
  { status: "in-progress", colour: "#F0A000" },
  { status: "ready-for-inspection", colour: "#F0F000" },
  { status: "inspected", colour: "#40E000" },
  { status: "deferred", colour: "#70B0D0" },
  { status: "in-use", colour: "#F000C0", isRing: true },
].map((band) => ({ ...band, widthPt: 17 }));

/** @type {Band[]} NWCG's `StrategicLineType`, for lines only. */
export const STRATEGIC_BANDS = [
  { status: "primary", colour: "#1080C0" },
  { status: "secondary", colour: "#40D0C0" },
  { status: "proposed", colour: "#B0D010" },
  { status: "limited-action", colour: "#A03000" },
].map((band) => ({ ...band, widthPt: 23 }));
