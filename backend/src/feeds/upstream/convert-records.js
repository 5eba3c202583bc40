/**
 * Converts a provider's records. One unreadable record must not hide every other fire, so it is
 * skipped and reported. If most are unreadable the format has changed, and the response is a failure.
 *
 * @template T
 * @param {object[]} records
 * @param {(record: object) => T | null} convertRecord Returns null for a record that is out of
 *   scope, and throws for an unreadable one.
 * @param {(error: Error) => void} reportSkippedRecord
 * @returns {T[]}
 */
export function convertRecords(records, convertRecord, reportSkippedRecord) {
  const results = [];
  const errors = [];
  for (const record of records) {
    try {
      const result = convertRecord(record);
      if (result) results.push(result);
    } catch (error) {
      errors.push(error);
    }
  }

  if (errors.length > results.length) {
    throw new TypeError(
      `${errors.length} of ${records.length} records are unreadable: ${errors[0].message}`,
    );
  }
  for (const error of errors) reportSkippedRecord(error);
  return results;
}
