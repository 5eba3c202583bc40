const SIGNED_OUT_KEY = "signedOut";
const DELETED_ACCOUNT_KEY = "deletedAccount";

/**
 * Stores one Draft per account, because a Draft can hold an item of a shared map. One that was
 * started signed out stays available after signing in.
 *
 * The form's fields have their own store, so that a keystroke does not rewrite a long line.
 */
export function createDraftStorage({ draftStore, fieldsStore, session }) {
  const getAccountKey = () =>
    session.store.getState().user?.id ?? SIGNED_OUT_KEY;
  const getActiveKey = () =>
    [getAccountKey(), DELETED_ACCOUNT_KEY].find(
      (key) => draftStore.getState()[key],
    ) ?? SIGNED_OUT_KEY;

  // A Draft is deleted before its fields and written after them, so a kill never mismatches the two.
  function deleteDraft(key) {
    draftStore.setState({ [key]: undefined });
    fieldsStore.setState({ [key]: undefined });
  }

  /** With `keepsUnsentWork`, a deleted account's Draft stays for whoever holds the phone. */
  function releaseDraft(accountId, { keepsUnsentWork }) {
    const draft = draftStore.getState()[accountId];
    if (draft && keepsUnsentWork) {
      deleteDraft(DELETED_ACCOUNT_KEY);
      fieldsStore.setState({
        [DELETED_ACCOUNT_KEY]: fieldsStore.getState()[accountId],
      });
      draftStore.setState({ [DELETED_ACCOUNT_KEY]: draft });
    }
    deleteDraft(accountId);
  }
  session.subscribeToAccountDeletion(releaseDraft);

  return {
    getDraft: () => draftStore.getState()[getActiveKey()] ?? null,
    getFields: () => fieldsStore.getState()[getActiveKey()] ?? null,
    setDraft: (draft) => draftStore.setState({ [getActiveKey()]: draft }),
    setFields: (fields) => fieldsStore.setState({ [getActiveKey()]: fields }),
    discardDraft: () => deleteDraft(getActiveKey()),

    replaceDraft(draft, fields) {
      deleteDraft(getActiveKey());
      fieldsStore.setState({ [getAccountKey()]: fields });
      draftStore.setState({ [getAccountKey()]: draft });
    },

    subscribe(listener) {
      const unsubscribeFunctions = [draftStore, fieldsStore, session.store].map(
        (store) => store.subscribe(listener),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
