import { createStore } from "zustand/vanilla";
import { createDraftStorage } from "./draft-storage.js";

test("a draft stays available after its account is deleted on another device", () => {
  const session = {
    store: createStore(() => ({ user: null })),
    subscribeToAccountDeletion: jest.fn(),
  };
  const draftStorage = createDraftStorage({
    draftStore: createStore(() => ({ "user-1": { type: "line" } })),
    fieldsStore: createStore(() => ({ "user-1": { name: "Dam" } })),
    session,
  });
  const [handleDeletion] = session.subscribeToAccountDeletion.mock.calls[0];

  handleDeletion("user-1", { keepsUnsentWork: true });

  expect(draftStorage.getFields()).toEqual({ name: "Dam" });
});
