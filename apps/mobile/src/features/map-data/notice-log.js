/**
 * What sync has to tell the user. A notice with an `unsentEdit` is also a row under "Not sent",
 * and stays there after it is dismissed. Its `accountId` is null once that account is deleted.
 *
 * @typedef {import("@flankline/core/sync").EditNotice & {
 *   id: string, accountId: string | null, mapId: string, mapName: string, entity: string | null,
 *   entityId: string | null, createdAt: number, isDismissed: boolean }} Notice
 */

/** Builds, dismisses and discards notices. */
export function createNoticeLog({ storage, session, idGenerator }) {
  function buildMapNotice(map, reason) {
    return {
      id: idGenerator.createId(),
      accountId: map.accountId,
      mapId: map.id,
      mapName: map.name,
      reason,
      actorName: null,
      entity: null,
      entityId: null,
      fields: null,
      unsentEdit: null,
      createdAt: session.getServerTimeMs(),
      isDismissed: false,
    };
  }

  function buildNotices(map, record, editNotices) {
    return editNotices.map((editNotice) => ({
      ...buildMapNotice(map, editNotice.reason),
      ...editNotice,
      entity: record.entity,
      entityId: record.id,
    }));
  }

  function dismissNotices(notices) {
    return storage.changeNotices({
      notices: notices
        .filter((notice) => notice.unsentEdit)
        .map((notice) => ({ ...notice, isDismissed: true })),
      deletedNoticeIds: notices
        .filter((notice) => !notice.unsentEdit)
        .map(({ id }) => id),
    });
  }

  function discardNotices(notices) {
    return storage.changeNotices({
      deletedNoticeIds: notices.map(({ id }) => id),
    });
  }

  function detachNotices(notices) {
    return storage.changeNotices({
      notices: notices.map((notice) => ({ ...notice, accountId: null })),
    });
  }

  return {
    buildMapNotice,
    buildNotices,
    dismissNotices,
    discardNotices,
    detachNotices,
  };
}
