import { getItemTitle } from "@flankline/core/symbols";
import { useStrings } from "./strings.js";

const t = useStrings.translate;

const REASON_ALIASES = { not_a_member: "map_unavailable" };

const getReason = (notice) => REASON_ALIASES[notice.reason] ?? notice.reason;

/** Returns the i18next context of text about a notice's content, which may be another member's. */
export const getNoticeContext = (notice) =>
  notice.isActorsWork ? "actor" : undefined;

/** Returns the name under which a pending edit or a notice is listed. */
export function describeEntity({ entity, fields }) {
  if (entity === "item") return getItemTitle(fields);
  return entity ? t(`entity.${entity}`) : "";
}

/** Returns what an edit did, such as "Note changed". */
export function describeChange({ op, payload }) {
  const changedFields = Object.keys(payload).join();
  if (op === "update" && ["notes", "note"].includes(changedFields))
    return t("change.note");
  if (op === "update" && changedFields === "name") return t("change.name");
  return t(`change.${op}`);
}

/**
 * Returns one part of the text for notices that share a map and a reason.
 *
 * @param {"title" | "message" | "summary"} part
 */
export function describeNotices(notices, part) {
  const [notice] = notices;
  return t(
    [`reasons.${getReason(notice)}.${part}`, `reasons.refused.${part}`],
    {
      count: notices.length,
      actor: notice.actorName ?? t("notices.someone"),
      name: describeEntity(notice),
      map: notice.mapName,
    },
  );
}

/** Groups notices by map and reason, so that 500 refused edits are one message. */
export function groupNotices(notices) {
  const groups = new Map();
  for (const notice of notices) {
    const key = `${notice.mapId}:${getReason(notice)}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(notice);
  }
  return [...groups.values()];
}
