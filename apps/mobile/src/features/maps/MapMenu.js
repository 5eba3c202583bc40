import { useState } from "react";
import { MapActionSheet } from "./MapActionSheet.js";
import { OptionsButton } from "./MapButtons.js";
import {
  ArchiveMapSheet,
  DeleteMapSheet,
  LeaveMapSheet,
  RenameMapSheet,
} from "./MapSheets.js";
import { ShareMapSheet } from "./ShareMapSheet.js";

const FOLLOW_UP_SHEETS = {
  share: ShareMapSheet,
  rename: RenameMapSheet,
  archive: ArchiveMapSheet,
  delete: DeleteMapSheet,
  leave: LeaveMapSheet,
};

/** A map's menu when `sheetName` is "options", or a sheet that it leads to. `onChangeSheet(null)` closes it. */
export function MapMenuSheet({ map, sheetName, omitsSettings, onChangeSheet }) {
  const closeSheet = () => onChangeSheet(null);

  if (sheetName === "options") {
    return (
      <MapActionSheet
        map={map}
        omitsSettings={omitsSettings}
        onOpenSheet={onChangeSheet}
        onClose={closeSheet}
      />
    );
  }
  const FollowUpSheet = FOLLOW_UP_SHEETS[sheetName];
  return <FollowUpSheet map={map} onClose={closeSheet} />;
}

/** A map's menu with its button, for the app bar of the map's settings. */
export function MapMenuButton({ map }) {
  const [sheetName, setSheetName] = useState(null);

  return (
    <>
      <OptionsButton
        map={map}
        color="colorText"
        onPress={() => setSheetName("options")}
      />
      {sheetName !== null && (
        <MapMenuSheet
          map={map}
          sheetName={sheetName}
          omitsSettings
          onChangeSheet={setSheetName}
        />
      )}
    </>
  );
}
