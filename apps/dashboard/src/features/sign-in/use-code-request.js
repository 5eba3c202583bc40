import { formatDuration } from "@flankline/core/units";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useNow } from "../../runtime/index.js";
import { useApiClient } from "../session/index.js";

/** The mutation that emails a code. `countdown` is the wait before the next one, or null. */
export function useCodeRequest(onSent) {
  const apiClient = useApiClient();
  const [retryAt, setRetryAt] = useState(0);
  const remainingMs = retryAt - useNow(500);

  const mutation = useMutation({
    mutationFn: apiClient.requestCode,
    onSuccess: onSent,
    onSettled: (response, error) =>
      setRetryAt(Date.now() + ((response ?? error).retryAfterMs ?? 0)),
  });
  return {
    ...mutation,
    countdown: remainingMs >= 1000 ? formatDuration(remainingMs) : null,
  };
}
