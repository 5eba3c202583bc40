import { formatByteSize, formatInteger } from "@flankline/core/units";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  OptionSheet,
  RadioRow,
  Section,
} from "../../ui/index.js";
import { useIsServerOffline } from "../feeds/index.js";
import { useFreeBytes } from "./pack-hooks.js";
import { RESERVED_BYTES } from "./pack-plan.js";
import { useStrings } from "./strings.js";

/** Chooses which of `basemaps` to download. */
export function BasemapRow({ basemaps, basemap, onChange }) {
  const t = useStrings();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        title={t("download.basemap")}
        subtitle={basemap.name}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t("download.basemap")}
          options={basemaps.map(({ id, name }) => ({ value: id, label: name }))}
          value={basemap.id}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** Chooses one of the results of `listPackOptions`. */
export function DetailOptions({ options, selectedId, onSelect }) {
  const t = useStrings();

  return (
    <Section title={t("download.detail")}>
      <ListGroup>
        {options.map(({ id, scaleDenominator, estimatedBytes, isTooLarge }) => (
          <RadioRow
            key={id}
            title={t(`download.details.${id}`)}
            subtitle={
              isTooLarge
                ? t("download.tooLarge")
                : t("download.detailSummary", {
                    scale: formatInteger(scaleDenominator),
                  })
            }
            value={!isTooLarge && formatByteSize(estimatedBytes)}
            selected={id === selectedId}
            disabled={isTooLarge}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Starts the download of `option`, or says why it cannot start. */
export function StartButton({
  option: { estimatedBytes, isTooLarge },
  onPress,
}) {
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
