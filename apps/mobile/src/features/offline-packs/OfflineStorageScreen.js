import { formatByteSize } from "@flankline/core/units";
import { useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { useServices } from "../../runtime/index.js";
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StatGroup,
} from "../../ui/index.js";
import {
  countMissingPhotos,
  deleteDownloadedPhotos,
  getDownloadedPhotoBytes,
} from "../photos/index.js";
import { useFreeBytes, usePackBytes, usePacks } from "./pack-hooks.js";
import { getPackDownloader } from "./pack-instances.js";
import { PackCard } from "./PackCard.js";
import { useStrings } from "./strings.js";

/** Lists what was downloaded to the phone, and frees it. */
export function OfflineStorageScreen() {
  const t = useStrings();
  const router = useRouter();
  const packs = usePacks();

  return (
    <Screen
      title={t("storage.title")}
      footer={
        <Button
          icon={Download}
          label={t("storage.downloadCurrent")}
          onPress={() => router.push("/offline-download")}
        />
      }
    >
      {packs.length === 0 ? (
        <EmptyState
          icon={HardDriveDownload}
          title={t("storage.emptyTitle")}
          message={t("storage.emptyMessage")}
        />
      ) : (
        <PackList packs={packs} />
      )}
      <Section title={t("storage.other")}>
        <ListGroup>
          <ListRow
            icon={FileText}
            title={t("storage.pdfMaps")}
            chevron
            onPress={() => router.push("/pdf-maps")}
          />
          <DownloadedPhotosRow packs={packs} />
        </ListGroup>
      </Section>
    </Screen>
  );
}

function PackList({ packs }) {
  const t = useStrings();
  const freeBytes = useFreeBytes();
  const stats = [
    { label: t("storage.used"), value: formatByteSize(usePackBytes()) },
    {
      label: t("storage.free"),
      value: freeBytes === undefined ? "–" : formatByteSize(freeBytes),
    },
  ];

  return (
    <>
      <Card padded>
        <StatGroup stats={stats} />
      </Card>
      <Section title={t("storage.areas")}>
        {[...packs].reverse().map((pack) => (
          <PackCard key={pack.id} pack={pack} />
        ))}
      </Section>
    </>
  );
}

function DownloadedPhotosRow({ packs }) {
  const t = useStrings();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: sizeBytes = 0, refetch } = useQuery({
    queryKey: ["downloadedPhotoBytes", packs.map(({ state }) => state)],
    queryFn: () => getDownloadedPhotoBytes(services),
  });
  const size = formatByteSize(sizeBytes);

  async function removePhotos() {
    await deleteDownloadedPhotos(services);
    for (const { mapId } of packs) {
      if ((await countMissingPhotos(services, mapId)) > 0)
        getPackDownloader(services).markPhotosMissing(mapId);
    }
    await refetch();
  }

  return (
    <>
      <ListRow
        icon={Images}
        title={t("storage.photos")}
        value={size}
        chevron={sizeBytes > 0}
        onPress={sizeBytes > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("storage.removePhotos")}
          message={t("storage.removePhotosMessage", { size })}
          confirmLabel={t("storage.removePhotosConfirm")}
          onConfirm={removePhotos}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
