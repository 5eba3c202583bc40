import { useQuery, useQueryClient } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useInstance, useIsOnline } from "../../runtime/index.js";
import { Banner, SkeletonRows, useSnackbar } from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useErrorSnackbar } from "../maps/index.js";
import { getApiClient, useSession } from "../session/index.js";
import { getSyncEngine } from "../sync/index.js";
import { useStrings } from "./strings.js";

/** Reads server data with `fetchData(apiClient)`. The cache is per account, so one never sees another's. */
export function useServerQuery(queryKey, fetchData, options) {
  const apiClient = useInstance(getApiClient);
  const { user } = useSession();
  return useQuery({
    queryKey: [user?.id, ...queryKey],
    queryFn: () => fetchData(apiClient),
    ...options,
  });
}

/**
 * Returns two ways to run `change(apiClient)` and refresh the account's data. `applyChange`
 * rejects on failure, for a sheet that shows it; `tryChange` shows the failure, or else `snackbar`, itself.
 */
export function useServerAction() {
  const apiClient = useInstance(getApiClient);
  const queryClient = useQueryClient();
  const syncEngine = useInstance(getSyncEngine);
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  async function applyChange(change) {
    const result = await change(apiClient);
    // The change can alter the user's own role or list of maps.
    syncEngine.syncNow();
    await queryClient.invalidateQueries({ queryKey: [user.id] });
    return result;
  }

  async function tryChange(change, snackbar) {
    try {
      await applyChange(change);
      if (snackbar) showSnackbar(snackbar);
    } catch (error) {
      showError(error);
    }
  }

  return { applyChange, tryChange };
}

/** Shows that a query is loading, offline or failed, and nothing once it has succeeded. */
export function QueryStatus({ query }) {
  const t = useStrings();
  const isOnline = useIsOnline();

  if (query.isPending) return <SkeletonRows />;
  if (!query.isError) return null;
  if (!isOnline)
    return (
      <Banner
        icon={CloudOff}
        title={t("query.offline")}
        message={t("query.offlineMessage")}
      />
    );
  return (
    <Banner
      title={t("query.failed")}
      message={describeMapDataError(query.error)}
      action={{ label: t("code.retry"), onPress: query.refetch }}
    />
  );
}
