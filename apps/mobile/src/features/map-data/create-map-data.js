import { createEditQueue } from "./edit-queue.js";
import { createEntityCommands } from "./entity-commands.js";
import { createEntityQueries } from "./entity-queries.js";
import { createMapCatalog } from "./map-catalog.js";
import { createMapCommands } from "./map-commands.js";
import { createMapStorage } from "./map-storage.js";
import { createNoticeLog } from "./notice-log.js";
import { createServerMaps } from "./server-maps.js";
import { createUnsentCommands } from "./unsent-commands.js";

/** Maps and everything on them, as one interface for the other features. docs/SYNC.md has the rules. */
export function createMapData({
  database,
  session,
  selectionStore,
  idGenerator,
  errorReporter,
}) {
  const storage = createMapStorage({ database });
  const catalog = createMapCatalog({
    storage,
    session,
    selectionStore,
    idGenerator,
  });
  const noticeLog = createNoticeLog({ storage, session, idGenerator });
  const serverMaps = createServerMaps({ storage, noticeLog, idGenerator });
  const { editMap, ...entityCommands } = createEntityCommands({
    storage,
    catalog,
    noticeLog,
    session,
    idGenerator,
  });

  /** With `keepsUnsentWork`, the account's notices pass to the phone, as its private maps belong to it. */
  async function deleteAccountData(accountId, { keepsUnsentWork }) {
    const filterByAccount = (rows) =>
      rows.filter((row) => row.accountId === accountId);

    for (const { key } of filterByAccount(storage.store.getState().maps))
      await serverMaps.removeSharedMap(key, "account_deleted");

    const notices = filterByAccount(storage.store.getState().notices);
    if (keepsUnsentWork) await noticeLog.detachNotices(notices);
    else await noticeLog.discardNotices(notices);
  }

  /** Location sharing must not resume by itself when an account signs in again. */
  function endSignedOutSharing({ user }) {
    const sharingMaps = storage.store
      .getState()
      .maps.filter(
        (map) => map.accountId !== user?.id && map.settings.isSharingLocation,
      );
    for (const { key } of sharingMaps) {
      storage
        .updateMapFields(key, ({ settings }) => ({
          settings: { ...settings, isSharingLocation: false },
        }))
        .catch(errorReporter.reportError);
    }
  }

  /** Loads the list of maps, and resolves with the function that stops following the session. */
  async function openMaps() {
    await storage.loadMaps();
    endSignedOutSharing(session.store.getState());

    const updateViews = () =>
      catalog.updateViews().catch(errorReporter.reportError);
    const unsubscribers = [
      storage.store.subscribe(updateViews),
      session.store.subscribe(updateViews),
      selectionStore.subscribe(updateViews),
      session.store.subscribe(endSignedOutSharing),
      session.subscribeToAccountDeletion(deleteAccountData),
    ];
    await catalog.updateViews();
    if (!selectionStore.getState().mapId)
      selectionStore.setState({ mapId: catalog.getCurrentMap().id });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    openMaps,
    store: catalog.store,
    getMap: catalog.getMap,
    getCurrentMap: catalog.getCurrentMap,
    subscribeToEntities: storage.subscribeToEntities,
    dismissNotices: noticeLog.dismissNotices,
    discardNotices: noticeLog.discardNotices,
    ...entityCommands,
    ...createEntityQueries({ storage, catalog, database }),
    ...createMapCommands({
      storage,
      catalog,
      serverMaps,
      session,
      selectionStore,
      idGenerator,
    }),
    ...createUnsentCommands({ editMap, idGenerator }),
    /** For this feature's hooks. */
    storage,
    /** For the sync engine. */
    replication: {
      ...createEditQueue({ storage, noticeLog, idGenerator }),
      pullMapList: serverMaps.pullMapList,
      removeSharedMap: serverMaps.removeSharedMap,
      listAccountMaps: (accountId) =>
        storage.store
          .getState()
          .maps.filter((map) => map.accountId === accountId),
    },
  };
}
