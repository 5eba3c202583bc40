import {
  filterLayerRows,
  listAttributions,
  listLegendSections,
} from "@flankline/core/layers";
import { Clock, KeyRound, ListFilter } from "lucide-react";
import { useState } from "react";
import {
  Badge,
  Checkbox,
  FieldLabel,
  IconTile,
  ListRow,
  Row,
  Stack,
  StatusLine,
  Switch,
  Text,
  TextField,
} from "../../ui/index.js";
import { MapPanel, useMapView } from "../map/index.js";
import { BasemapPicker } from "./BasemapPicker.jsx";
import { LegendEntries } from "./FeedIcon.jsx";
import { useFeedContext, useLayerSettings } from "./layer-state.js";
import styles from "./Layers.module.css";
import { useStrings } from "./strings.js";
import { usePanelRows } from "./use-panel-rows.jsx";

/** The basemap, every layer, and the legend. */
export function LayersPanel({ onClose }) {
  const t = useStrings();
  const { isRelevantOnly } = useLayerSettings();
  const { bounds } = useMapView();
  const [text, setText] = useState("");
  const rows = usePanelRows();
  const shownRows = filterLayerRows(rows, { text, isRelevantOnly, bounds });

  return (
    <MapPanel side="left" title={t("title")} onClose={onClose}>
      <Row gap="md">
        <TextField
          type="search"
          variant="muted"
          icon={ListFilter}
          label={t("filter")}
          isLabelHidden
          placeholder={t("filter")}
          value={text}
          onChange={setText}
          className={styles.filter}
        />
        <Checkbox
          label={t("relevantHere")}
          checked={isRelevantOnly}
          onChange={(isChecked) =>
            useLayerSettings.setState({ isRelevantOnly: isChecked })
          }
        />
      </Row>
      <BasemapPicker />
      <FieldLabel
        as="h3"
        label={t(isRelevantOnly ? "coveringView" : "allLayers")}
        hint={t("layerCount", {
          shownCount: shownRows.length,
          totalCount: rows.length,
        })}
      />
      {shownRows.length === 0 && <Text tone="secondary">{t("noMatch")}</Text>}
      <ul className={styles.rows}>
        {shownRows.map((row) => (
          <li key={row.id}>
            <LayerRow row={row} />
          </li>
        ))}
      </ul>
      <Legend bounds={bounds} />
    </MapPanel>
  );
}

function LayerRow({
  row: {
    icon,
    title,
    subtitle,
    isWarning,
    isOn,
    lockReason,
    controls,
    onToggle,
  },
}) {
  const t = useStrings();

  if (lockReason) {
    return (
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={<Badge icon={KeyRound}>{t("lockBadges.locked")}</Badge>}
      />
    );
  }
  return (
    <>
      <ListRow
        as="label"
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={
          isWarning ? (
            <StatusLine icon={Clock} tone="warning">
              {subtitle}
            </StatusLine>
          ) : (
            subtitle
          )
        }
        trailing={<Switch checked={isOn} onChange={onToggle} />}
      />
      {isOn && controls && (
        <Stack gap="sm" className={styles.controls}>
          {controls}
        </Stack>
      )}
    </>
  );
}

function Legend({ bounds }) {
  const context = useFeedContext();
  const { t, catalogue } = context;

  return (
    <details className={styles.legend}>
      <summary>{t("legend.title")}</summary>
      <Stack gap="sm">
        {listLegendSections(context).map(({ title, entries }) => (
          <div key={title}>
            <FieldLabel as="h3" label={title} />
            <LegendEntries entries={entries} />
          </div>
        ))}
        <FieldLabel as="h3" label={t("legend.sources")} />
        {listAttributions(catalogue, bounds).map((attribution) => (
          <Text key={attribution} variant="label" tone="secondary">
            {attribution}
          </Text>
        ))}
      </Stack>
    </details>
  );
}
