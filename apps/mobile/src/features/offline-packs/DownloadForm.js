import {
  listEnabledOverlays,
  selectBasemapSource,
} from "@flankline/core/layers";
import { getBoundsCentre, intersectsBounds } from "@flankline/core/measurement";
import { useQuery } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Scan from "lucide-react-native/icons/scan";
import { useState } from "react";
import { useInstance, useServices } from "../../runtime/index.js";
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Subtitle,
} from "../../ui/index.js";
import { useCatalogue, useLayerSettings } from "../feeds/index.js";
import { useBasemap, usePanels } from "../map/index.js";
import { countMissingPhotos } from "../photos/index.js";
import { AreaPreview } from "./AreaPreview.js";
import { BasemapRow, DetailOptions, StartButton } from "./DownloadControls.js";
import { useAreaSize } from "./pack-hooks.js";
import { getPackDownloader } from "./pack-instances.js";
import { getDefaultOption, listPackOptions } from "./pack-plan.js";
import { useStrings } from "./strings.js";

const AVERAGE_PHOTO_BYTES = 600_000;

/** Chooses the basemap and detail of a new pack for `bounds`, and shows its size before it starts. */
export function DownloadForm({ map, bounds, onStart }) {
  const t = useStrings();
  const catalogue = useCatalogue();
  const { openPanel } = usePanels();
  const sources =
    catalogue?.tileSources.filter(
      (source) =>
        source.allowsOffline && intersectsBounds(source.bounds, bounds),
    ) ?? [];
  const changeArea = () => openPanel("offlineArea", { mapId: map.id, bounds });

  if (sources.some(({ role }) => role === "basemap")) {
    return (
      <PackOptions
        map={map}
        bounds={bounds}
        sources={sources}
        onChangeArea={changeArea}
        onStart={onStart}
      />
    );
  }

  const reason = catalogue ? "noBasemap" : "noCatalogue";
  return (
    <Screen
      title={t("download.title")}
      footer={
        catalogue && (
          <Button
            icon={Scan}
            label={t("download.changeArea")}
            onPress={changeArea}
          />
        )
      }
    >
      <EmptyState
        icon={CloudOff}
        warning
        title={t(`download.${reason}`)}
        message={t(`download.${reason}Message`)}
      />
    </Screen>
  );
}

function useMissingPhotoCount(mapId) {
  const services = useServices();
  return (
    useQuery({
      queryKey: ["missingPhotoCount", mapId],
      queryFn: () => countMissingPhotos(services, mapId),
    }).data ?? 0
  );
}

function PackOptions({ map, bounds, sources, onChangeArea, onStart }) {
  const t = useStrings();
  const downloader = useInstance(getPackDownloader);
  const areaSize = useAreaSize(bounds);
  const photoCount = useMissingPhotoCount(map.id);
  const [basemapChoice, setBasemapChoice] = useState(useBasemap());
  const [optionId, setOptionId] = useState(null);

  const basemaps = sources.filter(({ role }) => role === "basemap");
  const basemap =
    basemaps.find(({ id }) => id === basemapChoice.sourceId) ??
    selectBasemapSource(basemaps, {
      ...basemapChoice,
      centre: getBoundsCentre(bounds),
    }) ??
    basemaps[0];
  const overlays = listEnabledOverlays(sources, useLayerSettings());
  const options = listPackOptions(
    bounds,
    [basemap, ...overlays],
    photoCount * AVERAGE_PHOTO_BYTES,
  );
  const option =
    options.find(({ id }) => id === optionId) ?? getDefaultOption(options);
  const contents = [
    t("download.contents"),
    overlays.length > 0 &&
      t("download.overlays", {
        names: overlays.map((overlay) => overlay.name).join(", "),
      }),
    photoCount > 0 && t("download.photos", { count: photoCount }),
  ];

  function startDownload() {
    downloader.addPack({ mapId: map.id, bounds, sources: option.sources });
    onStart();
  }

  return (
    <Screen
      title={t("download.title")}
      footer={<StartButton option={option} onPress={startDownload} />}
    >
      <Section title={t("download.area")} detail={map.name}>
        <ListGroup>
          <AreaPreview source={basemap} bounds={bounds} />
          <ListRow
            title={t("download.changeArea")}
            subtitle={areaSize}
            chevron
            onPress={onChangeArea}
          />
          <BasemapRow
            basemaps={basemaps}
            basemap={basemap}
            onChange={(sourceId) => setBasemapChoice({ sourceId })}
          />
        </ListGroup>
      </Section>
      <DetailOptions
        options={options}
        selectedId={option.id}
        onSelect={setOptionId}
      />
      <Subtitle>{contents.filter(Boolean).join(" ")}</Subtitle>
    </Screen>
  );
}
