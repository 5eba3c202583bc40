import { useEffect } from "react";
import {
  defineInstance,
  useInstance,
  useInstanceState,
  useNow,
} from "../../runtime/index.js";
import {
  createPositionTracker,
  MAX_CURRENT_FIX_AGE_MS,
} from "./position-tracker.js";
import { useStrings } from "./strings.js";

const AGE_REFRESH_INTERVAL_MS = 5000;

/** Returns the app's one position tracker. */
export const getPositionTracker = defineInstance((services) =>
  createPositionTracker({
    ...services,
    notification: {
      notificationTitle: useStrings.translate("notification.title"),
      notificationBody: useStrings.translate("notification.body"),
    },
  }),
);

function getStatus({ access, lastFix, ageMs }) {
  if (access !== null && access !== "granted") return "denied";
  if (!lastFix) return "searching";
  return ageMs > MAX_CURRENT_FIX_AGE_MS ? "stale" : "current";
}

/**
 * Keeps GPS on and re-renders on each fix. `fix` is null unless it is current, so nothing can use
 * an old position by accident; `lastFix` must be shown with `ageMs`.
 *
 * @returns {{ status: "denied" | "searching" | "stale" | "current", fix: object | null, lastFix: object | null, ageMs: number, access: string | null }}
 */
export function usePosition() {
  const tracker = useInstance(getPositionTracker);
  const { access, fix: lastFix } = useInstanceState(getPositionTracker);
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);

  useEffect(() => tracker.acquireGps(), [tracker]);

  const ageMs = lastFix ? Math.max(0, nowMs - lastFix.t) : 0;
  const status = getStatus({ access, lastFix, ageMs });
  return {
    status,
    fix: status === "current" ? lastFix : null,
    lastFix,
    ageMs,
    access,
  };
}
