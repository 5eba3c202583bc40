/** A file that cannot be imported. `code` selects the user's text in `format-catalog`. */
export class ImportError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {Record<string, string>} [details] Values that the user's text names.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = "ImportError";
    this.code = code;
    this.details = details;
  }
}
