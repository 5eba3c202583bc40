const MESSAGE_BUILDERS = {
  unsupported_projection: (name) => `projection ${name} is not supported`,
  unknown_datum: (name) => `datum ${name} has no known shift to WGS 84`,
  datum_outside_area: (name) =>
    `coordinates are far outside the area of datum ${name}`,
};

/** A coordinate reference system that cannot be converted to WGS 84. */
export class CrsError extends Error {
  /**
   * @param {keyof MESSAGE_BUILDERS} code
   * @param {string} crsName The projection or datum, as the file names it.
   */
  constructor(code, crsName) {
    super(MESSAGE_BUILDERS[code](crsName));
    this.name = "CrsError";
    this.code = code;
    this.crsName = crsName;
  }
}
