import CarFront from "lucide-react-native/icons/car-front";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ExternalLink from "lucide-react-native/icons/external-link";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MapIcon from "lucide-react-native/icons/map";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { Platform } from "react-native";
import { useIsOnline, useServices } from "../../runtime/index.js";
import {
  Banner,
  BottomSheet,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  StatusLine,
  useAction,
} from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { listNavigationLinks } from "./navigation-links.js";
import { useStrings } from "./strings.js";

const APP_ICONS = {
  apple: MapIcon,
  google: MapPinned,
  waze: CarFront,
  other: LayoutGrid,
};

/** Hands `target`, a `{ lat, lon, name }`, to a navigation app. It is open while mounted. */
export function DirectionsSheet({ target, onClose }) {
  const t = useStrings();
  const { linking, platform } = useServices();
  const isOnline = useIsOnline();
  const { formatPosition } = useFormatters();
  const { error, runAction: openLink } = useAction(async (url) => {
    await linking.openUrl(url);
    onClose();
  });

  return (
    <BottomSheet
      title={t("title")}
      subtitle={t("destination", {
        name: target.name || formatPosition(target),
      })}
      onClose={onClose}
    >
      <ListGroup>
        {listNavigationLinks(target, {
          platform,
          systemVersion: Platform.Version,
        }).map(({ app, url }) => (
          <ListRow
            key={app}
            title={t(`apps.${app}`)}
            leading={<IconTile icon={APP_ICONS[app]} />}
            trailing={
              <Icon icon={ExternalLink} size={20} color="colorTextSecondary" />
            }
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
      {!isOnline && (
        <StatusLine icon={CloudOff} color="colorWarning" text={t("offline")} />
      )}
      {error && (
        <Banner title={t("failure.title")} message={t("failure.message")} />
      )}
      <Banner
        tone="neutral"
        title={t("caution.title")}
        message={t("caution.message")}
      />
    </BottomSheet>
  );
}
