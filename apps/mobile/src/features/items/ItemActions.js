import { getItemTitle } from "@flankline/core/symbols";
import { useRouter } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { StyleSheet } from "react-native";
import {
  ButtonRow,
  ToolButton,
  ToolRow,
  useAction,
  useSnackbar,
} from "../../ui/index.js";
import {
  DirectionsButton,
  NavigateButton,
  NavigationButtons,
} from "../directions/index.js";
import { useMapData } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { useErrorSnackbar } from "../maps/index.js";
import { useStrings } from "./strings.js";

function useDeleteItem(item) {
  const t = useStrings();
  const mapData = useMapData();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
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

function ExportButton({ item, filled }) {
  const t = useStrings();
  const router = useRouter();
  const params = { mapId: item.mapId, itemId: item.id };

  return (
    <ToolButton
      filled={filled}
      icon={Share}
      label={t("actions.export")}
      onPress={() => router.push({ pathname: "/export", params })}
    />
  );
}

/** What can be done with an item. Without `canEdit`, the actions that change it are absent. */
export function ItemActions({ item, centre, canEdit }) {
  const t = useStrings();
  const router = useRouter();
  const { openPanel } = usePanels();
  const deleteItem = useDeleteItem(item);
  const itemId = item.id;
  const target = { ...centre, name: getItemTitle(item), itemId };

  if (!canEdit) {
    return (
      <ButtonRow>
        <DirectionsButton component={ToolButton} filled target={target} />
        <ExportButton filled item={item} />
        <NavigateButton target={target} style={styles.wideButton} />
      </ButtonRow>
    );
  }

  return (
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
        <ExportButton item={item} />
        <ToolButton
          icon={Trash2}
          label={t("actions.delete")}
          color="colorDanger"
          onPress={deleteItem}
        />
      </ToolRow>
      <NavigationButtons target={target} />
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { flexGrow: 2, flexBasis: 0 },
});
