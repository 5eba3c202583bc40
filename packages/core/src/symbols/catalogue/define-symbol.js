/**
 * @typedef {object} MapSymbol
 * @property {string} code Stored in items as `symbolCode`, so it never changes.
 * @property {"AAHS" | "NWCG" | "agency"} set
 * @property {string} name
 * @property {string} category
 * @property {"point" | "line" | "polygon"} geometry
 * @property {string[]} statuses Empty if the symbol has one drawing. The first is the default.
 * @property {object[]} drawings One per status: Shapes, a LineStyle or an AreaStyle.
 * @property {boolean} isRotatable
 * @property {number} drawnBearingDeg The bearing that the unrotated drawing points along.
 * @property {boolean} isDirectional Whether reversing the vertices changes the meaning.
 * @property {boolean} isUnconfirmed Whether it is Flankline's own proposal and in no standard.
 */

function defineSymbol(geometry, code, name, drawing, options) {
  const { byStatus } = drawing;
  return {
    code,
    name,
    geometry,
    statuses: byStatus ? Object.keys(byStatus) : [],
    drawings: byStatus ? Object.values(byStatus) : [drawing],
    isRotatable: false,
    drawnBearingDeg: 0,
    isDirectional: false,
    isUnconfirmed: false,
    ...options,
  };
}

export const ROTATABLE = { isRotatable: true };
export const ROTATABLE_ARROW = { isRotatable: true, drawnBearingDeg: 90 };
export const DIRECTIONAL = { isDirectional: true };
export const UNCONFIRMED = { isUnconfirmed: true };

/** Defines a point symbol from its Shapes, or from the result of `varyByStatus`. */
export function definePoint(code, name, drawing, options) {
  return defineSymbol("point", code, name, drawing, options);
}

/** Defines a line symbol from its LineStyle, or from the result of `varyByStatus`. */
export function defineLine(code, name, drawing, options) {
  return defineSymbol("line", code, name, drawing, options);
}

/** Defines an area symbol from its AreaStyle, or from the result of `varyByStatus`. */
export function defineArea(code, name, drawing, options) {
  return defineSymbol("polygon", code, name, drawing, options);
}

/** Declares one drawing per status. */
export function varyByStatus(byStatus) {
  return { byStatus };
}

/** Assigns symbols to a set and a category. */
export function defineCategory(set, category, symbols) {
  return symbols.map((symbol) => ({ ...symbol, set, category }));
}
