import { describeValidationError } from "../http/api-error.js";
import { ENTITY_KINDS } from "./entity-kinds.js";
import { editSchema } from "./schemas.js";

/**
 * Validates one edit and removes unknown keys from its payload.
 *
 * @returns {{ editId: string, edit?: object, problem?: string }} `editId` is as the client sent it.
 */
export function parseEdit(input) {
  const editId = typeof input?.id === "string" ? input.id : "";

  const envelope = editSchema.safeParse(input);
  if (!envelope.success)
    return { editId, problem: describeValidationError(envelope.error) };

  const edit = envelope.data;
  if (edit.op === "delete") return { editId, edit: { ...edit, payload: {} } };

  const { createSchema, updateSchema } = ENTITY_KINDS[edit.entity];
  const payloadSchema = edit.op === "create" ? createSchema : updateSchema;
  const payload = payloadSchema.safeParse(edit.payload ?? {});
  if (!payload.success)
    return { editId, problem: describeValidationError(payload.error) };

  return { editId, edit: { ...edit, payload: payload.data } };
}
