import { getItemCentre } from "@flankline/core/scene";
import { useEffect, useState } from "react";
import {
  Banner,
  BottomSheet,
  Button,
  Section,
  SegmentedControl,
  Subtitle,
  useSnackbar,
} from "../../ui/index.js";
import { ItemBrowser, ItemRow } from "../items/index.js";
import { useMapItems } from "../map-data/index.js";
import { MapSheet, useMapCamera, useMapView, usePanels } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { useRings } from "./rings-store.js";
import { useStrings } from "./strings.js";

/** Turns the rings on and sets their centre and interval. */
export function RingsPanel() {
  const t = useStrings();
  const { closePanel } = usePanels();
  const { centre } = useMapView();
  const { intervals, intervalIndex, changeRings } = useRings();
  // Only a press of "Map centre" starts aiming, so reopening the panel never moves a chosen centre.
  const [isAiming, setIsAiming] = useState(false);

  useEffect(() => changeRings({ isOn: true }), [changeRings]);
  useEffect(() => {
    if (isAiming) changeRings({ centreKind: "position", position: centre });
  }, [isAiming, centre, changeRings]);

  function hideRings() {
    changeRings({ isOn: false });
    closePanel();
  }

  return (
    <MapSheet
      title={t("title")}
      crosshair={isAiming}
      footer={<Button variant="text" label={t("hide")} onPress={hideRings} />}
    >
      <CentreField isAiming={isAiming} onAimingChange={setIsAiming} />
      <Section title={t("interval")}>
        <SegmentedControl
          label={t("interval")}
          options={intervals.map(({ label }, index) => ({
            value: index,
            label,
          }))}
          value={intervalIndex}
          onChange={(index) => changeRings({ intervalIndex: index })}
        />
      </Section>
    </MapSheet>
  );
}

function CentreField({ isAiming, onAimingChange }) {
  const t = useStrings();
  const items = useMapItems();
  const camera = useMapCamera();
  const showSnackbar = useSnackbar();
  const { centreKind, item, changeRings } = useRings();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const options = ["ownPosition", "position", "item"].map((value) => ({
    value,
    label: t(`centres.${value}`),
  }));

  function openItemChooser() {
    if (items.length > 0) setIsChoosingItem(true);
    else showSnackbar({ message: t("noItems"), tone: "warning" });
  }

  function selectKind(kind) {
    if (kind === "item") return openItemChooser();

    onAimingChange(kind === "position");
    if (kind === "ownPosition") changeRings({ centreKind: kind });
  }

  function selectItem(chosenItem) {
    setIsChoosingItem(false);
    onAimingChange(false);
    changeRings({ centreKind: "item", itemId: chosenItem.id });
    camera.moveTo({ centre: getItemCentre(chosenItem) });
  }

  return (
    <Section title={t("centre")}>
      <SegmentedControl
        label={t("centre")}
        options={options}
        value={centreKind}
        onChange={selectKind}
      />
      {isAiming && <Subtitle>{t("aimHint")}</Subtitle>}
      {centreKind === "ownPosition" && <NoFixBanner />}
      {centreKind === "item" && item && (
        <ItemRow item={item} onPress={openItemChooser} />
      )}
      {centreKind === "item" && !item && (
        <Banner title={t("summaries.missingItem")} />
      )}
      {isChoosingItem && (
        <BottomSheet
          title={t("chooseItem")}
          fullHeight
          scroll={false}
          onClose={() => setIsChoosingItem(false)}
        >
          <ItemBrowser items={items} onSelect={selectItem} />
        </BottomSheet>
      )}
    </Section>
  );
}

function NoFixBanner() {
  const t = useStrings();
  const { fix } = usePosition();
  return !fix && <Banner title={t("noFix")} />;
}
