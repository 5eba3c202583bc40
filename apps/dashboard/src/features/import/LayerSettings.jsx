import clsx from "clsx";
import { useMemo, useState } from "react";
import {
  Card,
  Checkbox,
  FieldLabel,
  ListRow,
  Select,
  Stack,
} from "../../ui/index.js";
import { ItemIcon } from "../map/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { listSymbolOptions } from "./import-layers.js";
import styles from "./Import.module.css";
import { useStrings } from "./strings.js";

/** Lists a file's layers, with the name field and symbol of the highlighted one. */
export function LayerSettings({
  layers,
  skippedFeatures,
  getChoices,
  onChange,
}) {
  const t = useStrings();
  const [activeLayer, setActiveLayer] = useState(layers[0]);

  return (
    <>
      <Stack gap="xs">
        <FieldLabel as="h2" label={t("layers")} />
        <Card as="ul" className={styles.layers}>
          {layers.map((layer) => (
            <LayerRow
              key={layer.key}
              layer={layer}
              choices={getChoices(layer)}
              skippedCount={
                skippedFeatures.filter(
                  ({ layerName, isPartial }) =>
                    layerName === layer.name && !isPartial,
                ).length
              }
              isActive={layer === activeLayer}
              onActivate={() => setActiveLayer(layer)}
              onChange={(changes) => onChange(layer, changes)}
            />
          ))}
        </Card>
      </Stack>
      <LayerFields
        layer={activeLayer}
        choices={getChoices(activeLayer)}
        onChange={(changes) => onChange(activeLayer, changes)}
      />
    </>
  );
}

function LayerRow({
  layer,
  choices,
  skippedCount,
  isActive,
  onActivate,
  onChange,
}) {
  const t = useStrings();
  const itemCount = t(`count.${layer.kind}`, { count: layer.items.length });

  return (
    <li className={clsx(styles.layer, isActive && styles.active)}>
      <label className={styles.include}>
        <Checkbox
          aria-label={t("includeLayer", { layerName: layer.name })}
          checked={choices.isIncluded}
          onChange={(isIncluded) => onChange({ isIncluded })}
        />
      </label>
      <ListRow
        as="button"
        aria-pressed={isActive}
        className={styles.layerButton}
        title={layer.name}
        subtitle={
          skippedCount > 0
            ? t("leftOut", { itemCount, count: skippedCount })
            : itemCount
        }
        trailing={<ItemIcon item={{ ...layer.items[0], ...choices.symbol }} />}
        isTruncated
        onClick={onActivate}
      />
    </li>
  );
}

function LayerFields({ layer, choices: { nameField, symbol }, onChange }) {
  const t = useStrings();
  const { symbolSet } = useCurrentMap();
  const symbolOptions = useMemo(
    () => listSymbolOptions(symbolSet, layer.kind),
    [symbolSet, layer.kind],
  );
  const chosenOption = symbolOptions.find(
    ({ value }) =>
      value.symbolCode === symbol?.symbolCode && value.status === symbol.status,
  );

  return (
    <Stack gap="md">
      <Select
        label={t("nameFrom")}
        options={[
          { value: null, label: t("automatic") },
          ...layer.fieldNames.map((value) => ({ value, label: value })),
        ]}
        value={nameField}
        onChange={(value) => onChange({ nameField: value })}
      />
      <Select
        label={t("symbol")}
        options={[{ value: null, label: t("fromFile") }, ...symbolOptions]}
        value={chosenOption?.value ?? null}
        onChange={(value) => onChange({ symbol: value })}
      />
    </Stack>
  );
}
