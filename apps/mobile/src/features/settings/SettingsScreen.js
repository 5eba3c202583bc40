import {
  COORDINATE_FORMATS,
  formatCoordinate,
  GRID_SYSTEMS,
} from "@flankline/core/coordinates";
import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import { formatByteSize } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import Crosshair from "lucide-react-native/icons/crosshair";
import Grid from "lucide-react-native/icons/grid-3x3";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Info from "lucide-react-native/icons/info";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Moon from "lucide-react-native/icons/moon";
import Ruler from "lucide-react-native/icons/ruler";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import User from "lucide-react-native/icons/user";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import {
  ListGroup,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
} from "../../ui/index.js";
import { useMapCamera } from "../map/index.js";
import { usePackBytes } from "../offline-packs/index.js";
import { getPositionTracker } from "../position/index.js";
import { getPreferencesStore, usePreferences } from "../preferences/index.js";
import { useSession } from "../session/index.js";
import { PreferenceRow } from "./PreferenceRow.js";
import { useStrings } from "./strings.js";

const THEME_ICONS = { auto: SunMoon, light: Sun, dark: Moon };

/** Every preference, with its current value. */
export function SettingsScreen() {
  const t = useStrings();
  const router = useRouter();
  const store = useInstance(getPreferencesStore);
  const { theme } = usePreferences();
  const { user } = useSession();
  const themeOptions = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`theme.${value}`),
  }));

  return (
    <Screen title={t("title")}>
      <Section title={t("appearance")}>
        <SegmentedControl
          label={t("appearance")}
          options={themeOptions}
          value={theme}
          onChange={(value) => store.setState({ theme: value })}
        />
      </Section>
      <Section title={t("positions")}>
        <PositionRows />
      </Section>
      <Section title={t("phone")}>
        <PhoneRows />
      </Section>
      <Section title={t("account")}>
        <ListGroup>
          <ListRow
            icon={User}
            title={user ? getPersonName(user) : t("signIn")}
            value={
              user?.vehicleType !== "other" && VEHICLE_NAMES[user?.vehicleType]
            }
            chevron
            onPress={() => router.push(user ? "/account" : "/sign-in")}
          />
          <ListRow
            icon={Info}
            title={t("about.title")}
            chevron
            onPress={() => router.push("/about")}
          />
        </ListGroup>
      </Section>
      <Text variant="label" color="colorTextSecondary" align="center">
        {t("notAffiliated")}
      </Text>
    </Screen>
  );
}

function PositionRows() {
  const t = useStrings();
  const { gridSystem } = usePreferences();
  const { centre } = useMapCamera().getView();

  const formatOptions = COORDINATE_FORMATS.map(({ id, name }) => ({
    value: id,
    label: name,
    description: formatCoordinate(centre, id, { gridSystem }),
  }));
  const gridOptions = GRID_SYSTEMS.map(({ id, name, description }) => ({
    value: id,
    label: name,
    description,
  }));
  const listOptions = (textKey) =>
    Object.entries(t(textKey, { returnObjects: true })).map(
      ([value, texts]) => ({ value, ...texts }),
    );

  return (
    <ListGroup>
      <PreferenceRow
        field="coordinateFormat"
        icon={Crosshair}
        title={t("format")}
        options={formatOptions}
      />
      <PreferenceRow
        field="gridSystem"
        icon={Grid}
        title={t("gridSystem")}
        options={gridOptions}
      />
      <PreferenceRow
        field="bearingReference"
        icon={Compass}
        title={t("bearings")}
        options={listOptions("bearingReference")}
      />
      <PreferenceRow
        field="units"
        icon={Ruler}
        title={t("unitsTitle")}
        options={listOptions("units")}
      />
    </ListGroup>
  );
}

function PhoneRows() {
  const t = useStrings();
  const router = useRouter();
  const store = useInstance(getPreferencesStore);
  const packBytes = usePackBytes();
  const { keepsScreenOn } = usePreferences();
  const access = useInstanceState(getPositionTracker, (state) =>
    state.access === "granted" && state.hasBackgroundAccess
      ? "always"
      : state.access,
  );

  return (
    <ListGroup>
      <SwitchRow
        icon={Smartphone}
        title={t("keepScreenOn")}
        value={keepsScreenOn}
        onValueChange={(value) => store.setState({ keepsScreenOn: value })}
      />
      <ListRow
        icon={LocateFixed}
        title={t("locationAccess")}
        value={t([`access.${access}`, "access.off"])}
        chevron
        onPress={() => router.push("/location-access")}
      />
      <ListRow
        icon={HardDrive}
        title={t("offlineStorage")}
        value={packBytes > 0 && formatByteSize(packBytes)}
        chevron
        onPress={() => router.push("/offline-storage")}
      />
    </ListGroup>
  );
}
