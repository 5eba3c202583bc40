import {
  fitPrintView,
  formatScale,
  getPageGeometry,
  PAGE_SIZES,
  PRINT_SCALES,
} from "@flankline/core/print";
import { getCombinedBounds } from "@flankline/core/scene";
import Share from "lucide-react-native/icons/share";
import { useMemo, useState } from "react";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import {
  Button,
  ListGroup,
  Screen,
  Section,
  SegmentedControl,
  Select,
  SwitchRow,
  useBackHandler,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";

const ORIENTATIONS = ["landscape", "portrait"];

const getPageSetupStore = definePersistedStore("pageSetup", {
  pageSize: "A4",
  orientation: "landscape",
  isGeoreferenced: true,
});

/** Chooses the paper, scale and format of a PDF. All but the scale are remembered. */
export function PageSetup({ items, gridSystem, preview, onConfirm, onBack }) {
  const t = useStrings();
  const { setState: changeSetup } = useInstance(getPageSetupStore);
  const { pageSize, orientation, isGeoreferenced } =
    useInstanceState(getPageSetupStore);
  const [scaleDenominator, setScaleDenominator] = useState(null);
  useBackHandler(onBack);

  const bounds = useMemo(() => getCombinedBounds(items), [items]);
  const fittedView = fitPrintView(bounds, {
    pageSize,
    orientation,
    gridSystem,
  });
  const scaleOptions = [
    {
      value: null,
      label: t("page.fittedScale", {
        scale: formatScale(fittedView.scaleDenominator),
      }),
    },
    ...PRINT_SCALES.map((value) => ({ value, label: formatScale(value) })),
  ];
  const { widthMm, heightMm } = getPageGeometry({ pageSize, orientation });
  const format = t(isGeoreferenced ? "page.georeferenced" : "format.pdf.name");

  return (
    <Screen
      surface
      title={t("page.title")}
      onBack={onBack}
      footer={
        <Button
          icon={Share}
          label={t("export.confirm", { format })}
          onPress={() =>
            onConfirm({
              pageSize,
              orientation,
              centre: fittedView.centre,
              scaleDenominator: scaleDenominator ?? fittedView.scaleDenominator,
              isGeoreferenced,
            })
          }
        />
      }
    >
      {preview}
      <Section
        title={t("page.size")}
        detail={t("page.dimensions", {
          width: Math.round(widthMm),
          height: Math.round(heightMm),
        })}
      >
        <Select
          label={t("page.size")}
          options={Object.keys(PAGE_SIZES).map((value) => ({
            value,
            label: value,
          }))}
          value={pageSize}
          onChange={(value) => changeSetup({ pageSize: value })}
        />
      </Section>
      <SegmentedControl
        label={t("page.orientation")}
        options={ORIENTATIONS.map((value) => ({
          value,
          label: t(`page.${value}`),
        }))}
        value={orientation}
        onChange={(value) => changeSetup({ orientation: value })}
      />
      <Section title={t("page.scale")}>
        <Select
          label={t("page.scale")}
          options={scaleOptions}
          value={scaleDenominator}
          onChange={setScaleDenominator}
        />
      </Section>
      <ListGroup plain>
        <SwitchRow
          title={t("page.georeferenced")}
          subtitle={t("page.georeferencedHint")}
          value={isGeoreferenced}
          onValueChange={(value) => changeSetup({ isGeoreferenced: value })}
        />
      </ListGroup>
    </Screen>
  );
}
