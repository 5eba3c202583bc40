import { listGridSystemsAt } from "@flankline/core/coordinates";
import {
  formatScale,
  getPageGeometry,
  PAGE_SIZES,
  PRINT_SCALES,
  selectPageCrs,
} from "@flankline/core/print";
import { MAX_MAP_NAME_LENGTH } from "@flankline/core/sync";
import {
  Checkbox,
  Row,
  SegmentedControl,
  Select,
  Sidebar,
  Text,
  TextField,
} from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import styles from "./Print.module.css";
import { useStrings } from "./strings.js";

const ORIENTATIONS = ["landscape", "portrait"];
const CHECKBOX_SETTINGS = [
  "showsLegend",
  "showsNorthArrow",
  "showsScaleBar",
  "showsGrid",
  "showsFireSummary",
  "showsTracks",
  "showsBasemap",
  "isExercise",
];

/** The form of the page's settings. */
export function PrintSidebar({ settings, onChange, footer }) {
  const t = useStrings();
  const map = useCurrentMap();
  const { widthMm, heightMm } = getPageGeometry(settings);
  const bindSetting = (key) => ({
    value: settings[key],
    onChange: (value) => onChange(key, value),
  });

  return (
    <Sidebar title={t("heading")} subtitle={map.name} footer={footer}>
      <TextField
        label={t("title")}
        maxLength={MAX_MAP_NAME_LENGTH}
        {...bindSetting("title")}
      />
      <div className={styles.pageSizes}>
        <SegmentedControl
          label={t("pageSize")}
          hint={t("dimensions", {
            width: Math.round(widthMm),
            height: Math.round(heightMm),
          })}
          options={Object.keys(PAGE_SIZES).map((value) => ({
            value,
            label: value,
          }))}
          {...bindSetting("pageSize")}
        />
      </div>
      <Row isEven>
        <Select
          label={t("orientation")}
          options={ORIENTATIONS.map((value) => ({ value, label: t(value) }))}
          {...bindSetting("orientation")}
        />
        <Select
          label={t("scale")}
          options={PRINT_SCALES.map((value) => ({
            value,
            label: formatScale(value),
          }))}
          {...bindSetting("scaleDenominator")}
        />
      </Row>
      <Select
        label={t("gridSystem")}
        options={listGridSystemsAt(settings.centre).map(({ id }) => ({
          value: id,
          label: selectPageCrs(settings.centre, id).label,
        }))}
        {...bindSetting("gridSystem")}
      />
      <fieldset>
        <Text as="legend" variant="caption" tone="secondary">
          {t("show")}
        </Text>
        <div className={styles.checkboxes}>
          {CHECKBOX_SETTINGS.map((key) => (
            <Checkbox
              key={key}
              label={t(`option.${key}`)}
              checked={settings[key]}
              onChange={(isChecked) => onChange(key, isChecked)}
            />
          ))}
        </div>
      </fieldset>
      <SegmentedControl
        label={t("format")}
        options={[
          { value: false, label: t("pdf") },
          { value: true, label: t("geoPdf") },
        ]}
        {...bindSetting("isGeoreferenced")}
      />
      <Text variant="label" tone="secondary">
        {t("geoPdfHint")}
      </Text>
    </Sidebar>
  );
}
