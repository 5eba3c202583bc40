/** A position that was recognised but is not valid. `parseCoordinateQuery` returns it as a result. */
export class QueryError extends Error {
  /**
   * @param {string} reason A reason code of docs/COORDINATES.md.
   * @param {object} [fault]
   * @param {string} [fault.text] The part of the query that is wrong.
   * @param {string} [fault.part] Distinguishes causes that share a reason code.
   * @param {string[]} [fault.groups] The digit groups of a grid reference.
   * @param {string} [fault.suggestion] A corrected query that the user may choose.
   */
  constructor(reason, fault = {}) {
    super(`Coordinate query is invalid: ${reason}`);
    this.name = "QueryError";
    this.reason = reason;
    this.fault = fault;
  }
}
