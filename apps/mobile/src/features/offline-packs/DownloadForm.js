import {
  listEnabledOverlays,
  selectBasemapSource,
} from "@flankline/core/layers";
import { getBoundsCentre, intersectsBounds } from "@flankline/core/measurement";
import { formatByteSize, formatInteger } from "@flankline/core/units";
import { useQuery } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Scan from "lucide-react-native/icons/scan";
import { useState } from "react";
import { useInstance, useServices } from "../../runtime/index.js";
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  RadioRow,
  Screen,
  Section,
  Select,
  Subtitle,
} from "../../ui/index.js";
import {
  useCatalogue,
  useIsServerOffline,
  useLayerSettings,
} from "../feeds/index.js";
import { useBasemap, usePanels } from "../map/index.js";
import { countMissingPhotos } from "../photos/index.js";
import { AreaPreview } from "./AreaPreview.js";
import { useAreaSize, useFreeBytes } from "./pack-hooks.js";
import { getPackDownloader } from "./pack-instances.js";
import {
  getDefaultOption,
  listPackOptions,
  RESERVED_BYTES,
} from "./pack-plan.js";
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
  const changeArea = () => openPanel("offline-area", { mapId: map.id, bounds });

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
            value={areaSize}
            chevron
            onPress={onChangeArea}
          />
          <ListRow
            title={t("download.basemap")}
            action={
              <Select
                label={t("download.basemap")}
                options={basemaps.map((source) => ({
                  value: source.id,
                  label: source.name,
                }))}
                value={basemap.id}
                onChange={(sourceId) => setBasemapChoice({ sourceId })}
              />
            }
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

function DetailOptions({ options, selectedId, onSelect }) {
  const t = useStrings();

  return (
    <Section title={t("download.detail")}>
      <ListGroup>
        {options.map(
          ({ id, sources, tileCount, estimatedBytes, isTooLarge }) => (
            <RadioRow
              key={id}
              title={t(`download.details.${id}`)}
              subtitle={
                isTooLarge
                  ? t("download.tooLarge")
                  : t("download.detailSummary", {
                      zoom: sources[0].maxZoom,
                      tileCount: formatInteger(tileCount),
                    })
              }
              value={!isTooLarge && formatByteSize(estimatedBytes)}
              selected={id === selectedId}
              disabled={isTooLarge}
              onPress={() => onSelect(id)}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

function StartButton({ option: { estimatedBytes, isTooLarge }, onPress }) {
  const t = useStrings();
  const isOffline = useIsServerOffline();
  const freeBytes = useFreeBytes() ?? Infinity;

  if (isTooLarge) return <Banner title={t("download.areaTooLarge")} />;
  if (estimatedBytes > freeBytes - RESERVED_BYTES)
    return (
      <Banner
        title={t("download.noSpace", { size: formatByteSize(freeBytes) })}
      />
    );
  return (
    <>
      {isOffline && (
        <Banner icon={CloudOff} title={t("download.unreachable")} />
      )}
      <Button
        icon={Download}
        label={t("download.start", { size: formatByteSize(estimatedBytes) })}
        onPress={onPress}
      />
    </>
  );
}
