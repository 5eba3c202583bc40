import { useRouter } from "expo-router";
import { isLimitError } from "../map-data/index.js";

/** Returns a rejection handler that opens Subscription for a plan limit, and rethrows any error. */
export function useLimitRedirect() {
  const router = useRouter();

  return (error) => {
    if (isLimitError(error)) router.push(`/subscription?reason=${error.code}`);
    throw error;
  };
}
