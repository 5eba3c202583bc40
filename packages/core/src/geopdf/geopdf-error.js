/** A PDF that cannot be used as a map. docs/GEOPDF.md lists the codes. */
export class GeoPdfError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "GeoPdfError";
    this.code = code;
  }
}
