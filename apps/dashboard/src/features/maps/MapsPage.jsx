import { useQuery } from "@tanstack/react-query";
import { Plus, QrCode } from "lucide-react";
import { useState } from "react";
import { useParams } from "react-router";
import { Button, PageHeader, SkeletonRows, Stack } from "../../ui/index.js";
import { RequestError, useApiClient } from "../session/index.js";
import { AppFrame } from "../shell/index.js";
import { JoinMapDialog } from "./JoinMapDialog.jsx";
import { CreateMapDialog } from "./MapDialogs.jsx";
import { MapGrid } from "./MapGrid.jsx";
import styles from "./MapsPage.module.css";
import { useStrings } from "./strings.js";

const REFRESH_INTERVAL_MS = 60_000;

/** The maps list. At `/join/:code` it opens with that invite. */
export function MapsPage() {
  const t = useStrings();
  const apiClient = useApiClient();
  const { code } = useParams();
  const [dialogName, setDialogName] = useState(code ? "join" : null);
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["maps"],
    queryFn: apiClient.listMaps,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const closeDialog = () => setDialogName(null);

  return (
    <AppFrame title={t("title")}>
      <Stack gap="xl" className={styles.page}>
        <PageHeader title={t("title")} subtitle={t("subtitle")}>
          <Button
            variant="outline"
            icon={QrCode}
            onClick={() => setDialogName("join")}
          >
            {t("join.title")}
          </Button>
          <Button icon={Plus} onClick={() => setDialogName("create")}>
            {t("create.title")}
          </Button>
        </PageHeader>
        <RequestError
          title={t("loadFailed")}
          error={error}
          action={
            <Button variant="outline" onClick={() => refetch()}>
              {t("retry")}
            </Button>
          }
        />
        {isPending && <SkeletonRows />}
        {data && <MapGrid maps={data.maps} onChange={refetch} />}
      </Stack>
      {dialogName === "create" && <CreateMapDialog onClose={closeDialog} />}
      {dialogName === "join" && (
        <JoinMapDialog initialCode={code} onClose={closeDialog} />
      )}
    </AppFrame>
  );
}
