import { describeItemCounts } from "@flankline/core/format-catalog";
import Users from "lucide-react-native/icons/users";
import {
  CheckboxRow,
  ListGroup,
  Section,
  Select,
  StatusLine,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";

// Some programs give every placemark a folder of its own, which is no use to choose from.
const MAX_LISTED_LAYER_COUNT = 40;

/** Chooses the map that receives an import. */
export function DestinationChoice({
  choices: { editableMaps, map, setMapId },
}) {
  const t = useStrings();
  const mapOptions = editableMaps.map(({ id, name, kind, itemCount }) => ({
    value: id,
    label: name,
    description: t(`import.${kind}Map`, {
      itemCount: t("count.item", { count: itemCount }),
    }),
  }));

  return (
    <Section title={t("import.destination")}>
      <Select
        label={t("import.destination")}
        options={[...mapOptions, { value: null, label: t("import.newMap") }]}
        value={map?.id ?? null}
        onChange={setMapId}
      />
      {map?.kind === "shared" && (
        <StatusLine icon={Users} text={t("import.sharedHint")} />
      )}
    </Section>
  );
}

/** Chooses which layers to import, when a file has several. */
export function LayerChoice({
  choices: { layers, excludedLayerNames, toggleLayer },
}) {
  const t = useStrings();
  if (layers.length < 2 || layers.length > MAX_LISTED_LAYER_COUNT) return null;

  return (
    <Section title={t("import.layers")}>
      <ListGroup>
        {layers.map(({ name, items }) => (
          <CheckboxRow
            key={name}
            title={name}
            subtitle={describeItemCounts(items, t)}
            selected={!excludedLayerNames.includes(name)}
            onPress={() => toggleLayer(name)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
