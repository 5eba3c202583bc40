import { COORDINATE_FORMATS, GRID_SYSTEMS } from "@flankline/core/coordinates";
import { Button, Dialog, SegmentedControl, Select } from "../../ui/index.js";
import { usePreferences } from "./preferences.js";
import { useStrings } from "./strings.js";

const THEMES = ["auto", "light", "dark"];
const UNITS = ["metric", "imperial", "chains"];

const convertToOption = ({ id, name }) => ({ value: id, label: name });

/** Theme, position format, grid system and units. Each applies at once. */
export function PreferencesDialog({ onClose }) {
  const t = useStrings();
  const preferences = usePreferences();

  function bindPreference(key) {
    return {
      label: t(key),
      value: preferences[key],
      onChange: (value) => usePreferences.setState({ [key]: value }),
    };
  }

  return (
    <Dialog
      title={t("title")}
      subtitle={t("subtitle")}
      footer={<Button onClick={onClose}>{t("done")}</Button>}
      onClose={onClose}
    >
      <SegmentedControl
        {...bindPreference("theme")}
        options={THEMES.map((value) => ({
          value,
          label: t(`themes.${value}`),
        }))}
      />
      <Select
        {...bindPreference("coordinateFormat")}
        options={COORDINATE_FORMATS.map(convertToOption)}
      />
      <Select
        {...bindPreference("gridSystem")}
        options={GRID_SYSTEMS.map(convertToOption)}
      />
      <Select
        {...bindPreference("units")}
        options={UNITS.map((value) => ({
          value,
          label: t(`unitNames.${value}`),
        }))}
      />
    </Dialog>
  );
}
