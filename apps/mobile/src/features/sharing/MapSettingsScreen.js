import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams, useRouter } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import MapIcon from "lucide-react-native/icons/map";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useEffect, useState } from "react";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  Section,
  useAction,
} from "../../ui/index.js";
import { ProfileRows, SignInRequired } from "../account/index.js";
import { LocationSharingRow } from "../crews/index.js";
import {
  describeMapDataError,
  useCurrentMap,
  useMap,
  useMapData,
} from "../map-data/index.js";
import { MapMenuButton, useLimitRedirect } from "../maps/index.js";
import { useSession } from "../session/index.js";
import { getSyncEngine } from "../sync/index.js";
import { AddAccessSheet } from "./AddAccessSheet.js";
import { InviteCard } from "./InviteCard.js";
import { MemberList } from "./MemberList.js";
import { useStrings } from "./strings.js";

/** The invite, position sharing and access of the map `mapId`, or of the current map. */
export function MapSettingsScreen() {
  const t = useStrings();
  const currentMap = useCurrentMap();
  const { mapId = currentMap.id } = useLocalSearchParams();
  const map = useMap(mapId);

  return (
    <SignInRequired
      title={t("settings.title")}
      reason={t("settings.signInReason")}
    >
      {map?.kind === "shared" && <SharedMapSettings map={map} />}
      {map?.kind === "private" && <PrivateMapSettings map={map} />}
      {!map && <MissingMap />}
    </SignInRequired>
  );
}

function MissingMap() {
  const t = useStrings();
  const router = useRouter();

  return (
    <Screen
      surface
      title={t("settings.title")}
      footer={
        <Button
          icon={MapIcon}
          label={t("settings.openMaps")}
          onPress={() => router.dismissTo("/maps")}
        />
      }
    >
      <EmptyState
        icon={MapIcon}
        warning
        title={t("settings.missingTitle")}
        message={t("settings.missingMessage")}
      />
    </Screen>
  );
}

function SharedMapSettings({ map }) {
  const t = useStrings();
  const queryClient = useQueryClient();
  const syncEngine = useInstance(getSyncEngine);
  const userId = useSession().user.id;
  const [isAdding, setIsAdding] = useState(false);
  const isActive = map.state === "active";

  useEffect(
    () =>
      syncEngine.subscribeToEvents(({ type }) => {
        if (type === "member.changed")
          queryClient.invalidateQueries({ queryKey: [userId] });
      }),
    [syncEngine, queryClient, userId],
  );

  return (
    <Screen
      title={map.name}
      actions={<MapMenuButton map={map} />}
      footer={
        map.role === "owner" && (
          <Button
            icon={UserPlus}
            label={t("add.title")}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {isActive ? (
        <InviteCard map={map} />
      ) : (
        <Banner
          tone="neutral"
          icon={Archive}
          title={t("settings.archivedTitle")}
          message={t("settings.archivedMessage")}
        />
      )}
      <Section title={t("settings.you")}>
        <ProfileRows>
          {isActive && <LocationSharingRow mapId={map.id} />}
        </ProfileRows>
      </Section>
      <MemberList map={map} />
      {isAdding && (
        <AddAccessSheet mapId={map.id} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

function PrivateMapSettings({ map }) {
  const t = useStrings();
  const redirectOnLimit = useLimitRedirect();
  const mapData = useMapData();

  const {
    runAction: shareMap,
    isRunning,
    error,
  } = useAction(() => mapData.shareMap(map.id).catch(redirectOnLimit));

  return (
    <Screen
      surface
      title={map.name}
      footer={
        <Button
          icon={Users}
          label={t("settings.share")}
          busy={isRunning}
          onPress={shareMap}
        />
      }
    >
      {error && <Banner title={describeMapDataError(error)} />}
      <EmptyState
        icon={Smartphone}
        title={t("settings.privateTitle")}
        message={t("settings.privateMessage")}
      />
    </Screen>
  );
}
