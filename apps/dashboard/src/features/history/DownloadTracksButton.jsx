import { getPersonName } from "@flankline/core/people";
import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { downloadFile } from "../../runtime/index.js";
import { IconButton, useSnackbar } from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** Saves the shown tracks as GPX, with a track per crew and a segment between gaps. */
export function DownloadTracksButton({ tracks }) {
  const t = useStrings();
  const map = useCurrentMap();
  const showSnackbar = useSnackbar();

  async function downloadTracks() {
    const { exportTracks } = await import("@flankline/core/formats");
    const namedTracks = tracks.map(({ person, segments }) => ({
      name: getPersonName(person),
      segments: segments.map(({ points }) => points),
    }));
    downloadFile(
      await exportTracks({
        name: t("fileName", { mapName: map.name }),
        tracks: namedTracks,
      }),
    );
  }
  const { mutate, isPending } = useMutation({
    mutationFn: downloadTracks,
    onError: () => showSnackbar(t("downloadFailed")),
  });

  return (
    <IconButton
      variant="secondary"
      icon={Download}
      label={t("download")}
      disabled={isPending || tracks.length === 0}
      onClick={() => mutate()}
    />
  );
}
