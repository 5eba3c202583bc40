import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { useSession } from "../session/index.js";

const NO_TARGET = { params: {}, accountId: null };

const getTargetStore = definePersistedStore("compassTarget", NO_TARGET);

/**
 * Keeps the compass's route parameters until Stop, so that navigation outlasts the screen and a restart.
 * A target can come from a shared map, so it is hidden from other accounts.
 */
export function useSavedTarget() {
  const store = useInstance(getTargetStore);
  const saved = useInstanceState(getTargetStore);
  const accountId = useSession().user?.id ?? null;
  const isVisible = saved.accountId === null || saved.accountId === accountId;

  return {
    savedParams: isVisible ? saved.params : NO_TARGET.params,
    saveTarget: (params) => store.setState({ params, accountId }),
    clearTarget: () => store.setState(NO_TARGET),
  };
}
