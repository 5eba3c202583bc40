import { loadPersonNames } from "./queries.js";

/** Converts stored entities to the API's flat shape, with their authors' current names. */
export async function serializeEntities(database, mapId, entities) {
  if (entities.length === 0) return [];

  const userIds = new Set(
    entities.flatMap((entity) => [entity.authorId, entity.updatedById]),
  );
  const names = await loadPersonNames(database, [...userIds]);

  return entities.map((entity) => ({
    entity: entity.kind,
    id: entity.id,
    mapId,
    version: entity.version,
    deleted: entity.deleted,
    sequence: entity.sequence,
    authorId: entity.authorId,
    authorName: names.get(entity.authorId) ?? null,
    updatedById: entity.updatedById,
    updatedByName: names.get(entity.updatedById) ?? null,
    createdAt: entity.createdAt,
    updatedAt: entity.updatedAt,
    fieldUpdatedAt: entity.fieldUpdatedAt,
    ...entity.fields,
  }));
}
