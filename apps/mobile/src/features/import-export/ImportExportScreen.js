import { useRouter } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import Images from "lucide-react-native/icons/images";
import MapIcon from "lucide-react-native/icons/map";
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from "../../ui/index.js";
import { useCurrentMap, useMaps } from "../map-data/index.js";
import { usePdfMaps, usePickPdfImport } from "../pdf-maps/index.js";
import { usePhotoImport } from "../photos/index.js";
import { LastImport } from "./importing/LastImport.js";
import { usePickGisImport } from "./importing/pick-gis-file.js";
import { useStrings } from "./strings.js";

/** Lists everything that can be brought in or sent out. */
export function ImportExportScreen() {
  const t = useStrings();
  const currentMap = useCurrentMap();
  const otherMaps = useMaps().filter(
    (map) => map.isDownloaded && map.id !== currentMap.id,
  );
  const pdfMaps = usePdfMaps().filter((pdfMap) => pdfMap.detail);
  const pickGisImport = usePickGisImport();
  const pickPdfImport = usePickPdfImport();
  const { pickPhotos } = usePhotoImport();

  return (
    <Screen title={t("menu.title")}>
      <Section title={t("menu.import")}>
        <ListGroup>
          <ActionRow
            icon={FileUp}
            title={t("menu.mapData")}
            subtitle={t("supportedFormats")}
            onPress={pickGisImport}
          />
          <ActionRow
            icon={FileText}
            title={t("menu.pdfMap")}
            subtitle={t("menu.pdfMapHint")}
            onPress={pickPdfImport}
          />
          {currentMap.canEdit && (
            <ActionRow
              icon={Images}
              title={t("menu.photos")}
              subtitle={t("menu.photosHint")}
              onPress={pickPhotos}
            />
          )}
        </ListGroup>
      </Section>
      <LastImport />
      <Section title={t("menu.exportMap")}>
        <ListGroup>
          {[currentMap, ...otherMaps].map((map) => (
            <MapRow key={map.id} map={map} />
          ))}
        </ListGroup>
      </Section>
      {pdfMaps.length > 0 && (
        <Section title={t("menu.exportSheet")}>
          <ListGroup>
            {pdfMaps.map(({ id, name }) => (
              <LinkRow
                key={id}
                icon={FileText}
                title={name}
                href={{ pathname: "/export", params: { pdfMapId: id } }}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

function MapRow({ map }) {
  const t = useStrings();
  const isArchived = map.state === "archived";
  const itemCount = t("count.item", { count: map.itemCount });
  return (
    <LinkRow
      icon={isArchived ? Archive : MapIcon}
      title={map.name}
      subtitle={isArchived ? t("menu.archived", { itemCount }) : itemCount}
      href={{ pathname: "/export", params: { mapId: map.id } }}
    />
  );
}

function LinkRow({ href, ...rowProps }) {
  const router = useRouter();
  return <ActionRow onPress={() => router.push(href)} {...rowProps} />;
}

function ActionRow({ icon, ...rowProps }) {
  return <ListRow chevron leading={<IconTile icon={icon} />} {...rowProps} />;
}
