import Plus from "lucide-react-native/icons/plus";
import Smartphone from "lucide-react-native/icons/smartphone";
import {
  Banner,
  BottomSheet,
  ListGroup,
  ListRow,
  useAction,
  useSnackbar,
} from "../../ui/index.js";
import {
  describeMapDataError,
  useMapData,
  useMaps,
} from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** Asks which private map receives the content of `notices`, and copies it there. */
export function CopyUnsentSheet({ notices, onClose }) {
  const t = useStrings();
  const mapData = useMapData();
  const showSnackbar = useSnackbar();
  const privateMaps = useMaps().filter(
    (map) => map.kind === "private" && map.canEdit,
  );

  const { runAction: copyToMap, error } = useAction(async (existingMap) => {
    const map =
      existingMap ??
      (await mapData.createMap({ name: t("unsent.newMapName") }));
    await mapData.copyUnsentToMap(notices, map.id);
    showSnackbar({ message: t("unsent.copied", { map: map.name }) });
    onClose();
  });

  return (
    <BottomSheet title={t("unsent.copy")} onClose={onClose}>
      {error && <Banner title={describeMapDataError(error)} />}
      <ListGroup plain>
        {privateMaps.map((map) => (
          <ListRow
            key={map.id}
            icon={Smartphone}
            title={map.name}
            onPress={() => copyToMap(map)}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t("unsent.newMap")}
          onPress={() => copyToMap(null)}
        />
      </ListGroup>
    </BottomSheet>
  );
}
