import { radii, spacing } from "@flankline/core/design";
import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import { useRouter } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Calculator from "lucide-react-native/icons/calculator";
import Compass from "lucide-react-native/icons/compass";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import List from "lucide-react-native/icons/list";
import LogIn from "lucide-react-native/icons/log-in";
import MapIcon from "lucide-react-native/icons/map";
import QrCode from "lucide-react-native/icons/qr-code";
import Radio from "lucide-react-native/icons/radio";
import RadioTower from "lucide-react-native/icons/radio-tower";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import {
  Avatar,
  Badge,
  BottomSheet,
  createThemedStyles,
  Icon,
  ListGroup,
  ListRow,
  Logo,
  Text,
  Touchable,
} from "../../ui/index.js";
import { LocationSharingRow, VEHICLE_ICONS } from "../crews/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { usePlan, useSession } from "../session/index.js";
import { useStrings } from "./strings.js";

const DESTINATIONS = [
  { textKey: "maps", icon: MapIcon, route: "/maps" },
  { textKey: "pdfMaps", icon: FileText, route: "/pdf-maps" },
  { textKey: "tracks", icon: Route, route: "/tracks" },
  { textKey: "items", icon: List, route: "/items" },
  { textKey: "photos", icon: Images, route: "/photos" },
  { textKey: "crews", icon: RadioTower, route: "/crews" },
  { textKey: "calculator", icon: Calculator, route: "/calculator" },
  { textKey: "compass", icon: Compass, route: "/compass" },
  { textKey: "teams", icon: Users, route: "/teams" },
];

function describeUser({ vehicleType, email }) {
  return vehicleType === "other"
    ? email
    : `${VEHICLE_NAMES[vehicleType]} · ${email}`;
}

/** Every destination, within reach of one thumb. */
export function MenuSheet({ onClose }) {
  const styles = useStyles();
  const t = useStrings();
  const router = useRouter();
  const { user } = useSession();
  const { plan, isPro } = usePlan();

  const heading = user
    ? {
        title: getPersonName(user),
        subtitle: describeUser(user),
        leading: <Avatar icon={VEHICLE_ICONS[user.vehicleType]} size={48} />,
      }
    : {
        title: t("menu.appName"),
        subtitle: t("menu.signedOut"),
        leading: <Logo size={48} />,
      };

  function openRoute(route) {
    onClose();
    router.push(route);
  }

  return (
    <BottomSheet {...heading} onClose={onClose}>
      <SharingRows onOpenRoute={openRoute} />
      <View style={styles.grid}>
        {DESTINATIONS.map(({ textKey, icon, route }) => (
          <Touchable
            key={route}
            onPress={() => openRoute(route)}
            style={styles.tile}
          >
            <Icon icon={icon} size={26} />
            <Text
              variant="control"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {t(`menu.${textKey}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <ListGroup plain style={styles.rows}>
        <ListRow
          icon={Download}
          title={t("menu.downloadOffline")}
          chevron
          onPress={() => openRoute("/offline-download")}
        />
        <ListRow
          icon={ArrowDownUp}
          title={t("menu.importExport")}
          chevron
          onPress={() => openRoute("/import-export")}
        />
        <ListRow
          icon={BadgeCheck}
          title={t("menu.subscription")}
          trailing={
            <Badge
              tone={isPro ? "accent" : "neutral"}
              label={t(`menu.plan.${plan}`)}
            />
          }
          chevron
          onPress={() => openRoute("/subscription")}
        />
        <ListRow
          icon={Settings}
          title={t("menu.settings")}
          chevron
          onPress={() => openRoute("/settings")}
        />
      </ListGroup>
    </BottomSheet>
  );
}

function SharingRows({ onOpenRoute }) {
  const t = useStrings();
  const { status } = useSession();
  const map = useCurrentMap();
  const isShared = map.kind === "shared";

  if (status !== "signedIn") {
    const isExpired = status === "expired";
    return (
      <ListGroup>
        <ListRow
          icon={LogIn}
          title={t(isExpired ? "menu.signInAgain" : "menu.signIn")}
          subtitle={t(isExpired ? "menu.sessionExpired" : "menu.signInReason")}
          chevron
          onPress={() => onOpenRoute("/sign-in")}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      {isShared && map.state === "active" && (
        <LocationSharingRow mapId={map.id} icon={Radio} />
      )}
      <ListRow
        icon={QrCode}
        title={t(isShared ? "menu.mapSettings" : "menu.shareMap")}
        subtitle={
          isShared
            ? t("menu.access", { count: map.memberCount })
            : t("menu.shareMapReason", { name: map.name })
        }
        chevron
        onPress={() => onOpenRoute(`/map-settings?mapId=${map.id}`)}
      />
    </ListGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    minHeight: 80,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurfaceMuted,
  },
  rows: { paddingHorizontal: 15, marginTop: -spacing.xs },
}));
