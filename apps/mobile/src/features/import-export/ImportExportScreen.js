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
import { usePdfMaps } from "../pdf-maps/index.js";
import { LastImport } from "./importing/LastImport.js";
import { useStrings } from "./strings.js";

/** Lists everything that can be brought in or sent out. */
export function ImportExportScreen() {
  const t = useStrings();
  const currentMap = useCurrentMap();
  const otherMaps = useMaps().filter(
    (map) => map.isDownloaded && map.id !== currentMap.id,
  );
  const pdfMaps = usePdfMaps().filter((pdfMap) => pdfMap.detail);

  return (
    <Screen title={t("menu.title")}>
      <Section title={t("menu.import")}>
        <ListGroup>
          <LinkRow
            icon={FileUp}
            title={t("menu.mapData")}
            subtitle={t("supportedFormats")}
            href="/import"
          />
          <LinkRow
            icon={FileText}
            title={t("menu.pdfMap")}
            subtitle={t("menu.pdfMapHint")}
            href="/pdf-import"
          />
          {currentMap.canEdit && (
            <LinkRow
              icon={Images}
              title={t("menu.photos")}
              subtitle={t("menu.photosHint")}
              href="/photo-import"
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

function LinkRow({ icon, href, ...rowProps }) {
  const router = useRouter();
  return (
    <ListRow
      chevron
      leading={<IconTile icon={icon} />}
      onPress={() => router.push(href)}
      {...rowProps}
    />
  );
}
