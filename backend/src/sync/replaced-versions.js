import { isDeepStrictEqual } from "node:util";

// Every member downloads them with the entity, and one can hold a whole geometry.
const MAX_REPLACED_VERSION_COUNT = 4;

function pickFields(entity, fields) {
  return Object.fromEntries(fields.map((field) => [field, entity[field]]));
}

/** `fieldUpdatedById` has only the fields that were changed after the entity was created. */
function getFieldAuthorId(entity, field) {
  return entity.fieldUpdatedById?.[field] ?? entity.authorId;
}

/**
 * Returns the `replacedVersions` of `current` after `edit` by `userId`: the earlier ones, then the
 * values of the edit's `replacedFields`, for each of their authors.
 */
export function listReplacedVersions(edit, current, userId) {
  const replacedFields = Object.keys(edit.payload).filter((field) =>
    edit.replacedFields.includes(field),
  );
  const authorIds = new Set(
    replacedFields.map((field) => getFieldAuthorId(current, field)),
  );

  const versions = [...(current.replacedVersions ?? [])];
  for (const authorId of authorIds) {
    const fields = replacedFields.filter(
      (field) => getFieldAuthorId(current, field) === authorId,
    );
    const payload = pickFields(current, fields);
    if (isDeepStrictEqual(payload, pickFields(edit.payload, fields))) continue;

    versions.push({
      version: current.version,
      authorId,
      replacedById: userId,
      payload,
    });
  }
  return versions.slice(-MAX_REPLACED_VERSION_COUNT);
}
