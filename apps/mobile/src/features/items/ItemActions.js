import { useRouter } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Navigation from "lucide-react-native/icons/navigation";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  ButtonRow,
  ToolButton,
  ToolRow,
  useAction,
  useSnackbar,
} from "../../ui/index.js";
import { DirectionsSheet } from "../directions/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { getItemTitle } from "./item-search.js";
import { useStrings } from "./strings.js";

function useDeleteItem(item) {
  const t = useStrings();
  const mapData = useMapData();
  const showSnackbar = useSnackbar();
  const showError = (error) =>
    showSnackbar({ message: describeMapDataError(error), tone: "warning" });
  const restoreItem = () =>
    mapData.restoreItem(item.mapId, item.id).catch(showError);

  function offerUndo() {
    showSnackbar({
      message: t("deleted", { name: getItemTitle(item) }),
      action: { label: t("undo"), onPress: restoreItem },
    });
  }

  return useAction(() =>
    mapData.deleteItem(item.mapId, item.id).then(offerUndo, showError),
  ).runAction;
}

/** What can be done with an item. Without `canEdit`, the actions that change it are absent. */
export function ItemActions({ item, centre, canEdit }) {
  const t = useStrings();
  const router = useRouter();
  const { openPanel } = usePanels();
  const deleteItem = useDeleteItem(item);
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const { id: itemId, mapId } = item;
  const target = { ...centre, name: getItemTitle(item) };

  const directionsProps = {
    icon: CornerUpRight,
    label: t("actions.directions"),
    onPress: () => setIsChoosingApp(true),
  };
  const exportProps = {
    icon: Share,
    label: t("actions.export"),
    onPress: () =>
      router.push({ pathname: "/export", params: { mapId, itemId } }),
  };
  const navigateProps = {
    icon: Navigation,
    label: t("actions.navigate"),
    onPress: () => router.push({ pathname: "/compass", params: target }),
  };

  return (
    <>
      {canEdit ? (
        <>
          <ToolRow>
            <ToolButton
              icon={PencilLine}
              label={t("actions.edit")}
              onPress={() => openPanel("draw", { itemId })}
            />
            <ToolButton
              icon={Camera}
              label={t("actions.addPhoto")}
              onPress={() =>
                router.push({ pathname: "/camera", params: { itemId } })
              }
            />
            <ToolButton {...exportProps} />
            <ToolButton
              icon={Trash2}
              label={t("actions.delete")}
              color="colorDanger"
              onPress={deleteItem}
            />
          </ToolRow>
          <ButtonRow>
            <Button grow variant="secondary" {...directionsProps} />
            <Button grow {...navigateProps} />
          </ButtonRow>
        </>
      ) : (
        <ButtonRow>
          <ToolButton filled {...directionsProps} />
          <ToolButton filled {...exportProps} />
          <Button grow style={styles.wideButton} {...navigateProps} />
        </ButtonRow>
      )}
      {isChoosingApp && (
        <DirectionsSheet
          target={target}
          onClose={() => setIsChoosingApp(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { flexGrow: 2, flexBasis: 0 },
});
