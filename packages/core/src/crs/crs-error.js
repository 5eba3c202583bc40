/** A coordinate reference system that cannot be converted to WGS 84. */
export class CrsError extends Error {
  /**
   * @param {"unsupported_projection" | "unknown_datum"} code
   * @param {string} crsName The projection or datum, as the file names it.
   */
  constructor(code, crsName) {
    super(
      code === "unknown_datum"
        ? `datum ${crsName} has no known shift to WGS 84`
        : `projection ${crsName} is not supported`,
    );
    this.name = "CrsError";
    this.code = code;
    this.crsName = crsName;
  }
}
