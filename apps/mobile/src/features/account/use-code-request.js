import { formatDuration } from "@flankline/core/units";
import { useState } from "react";
import { useInstance, useNow, useServices } from "../../runtime/index.js";
import { useAction } from "../../ui/index.js";
import { getSession } from "../session/index.js";

const RETRY_DELAY_MS = 30_000;

/** Requests a sign-in code and counts down to the next allowed request. */
export function useCodeRequest(onSent) {
  const { clock } = useServices();
  const session = useInstance(getSession);
  const nowMs = useNow(1000);
  const [retry, setRetry] = useState({ email: null, allowedAtMs: 0 });

  const { runAction, isRunning, error } = useAction(async (email) => {
    let delayMs = RETRY_DELAY_MS;
    try {
      await session.requestCode(email);
      onSent();
    } catch (requestError) {
      delayMs = requestError.retryAfterMs ?? RETRY_DELAY_MS;
      throw requestError;
    } finally {
      setRetry({ email, allowedAtMs: clock.now() + delayMs });
    }
  });

  return {
    requestCode: runAction,
    isRunning,
    error,
    /** Returns the time left before `email` may ask again, as "0:27", or null. */
    getWaitText: (email) =>
      email === retry.email && retry.allowedAtMs > nowMs
        ? formatDuration(Math.max(1000, retry.allowedAtMs - nowMs))
        : null,
  };
}
