import { QueryClient } from "@tanstack/react-query";
import { defineInstance } from "./define-instance.js";

/** Returns the cache of server data that is not stored on the phone, such as members and teams. */
export const getQueryClient = defineInstance(({ network }) => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
    },
  });

  network.subscribe((isOnline) => {
    if (isOnline) queryClient.invalidateQueries();
  });
  return queryClient;
});
