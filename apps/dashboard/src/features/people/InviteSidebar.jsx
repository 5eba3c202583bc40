import { formatDateTime } from "@flankline/core/units";
import { CircleOff, EllipsisVertical, Printer, RefreshCw } from "lucide-react";
import {
  Banner,
  Button,
  IconButton,
  Menu,
  Row,
  Sidebar,
  SkeletonRows,
  Text,
} from "../../ui/index.js";
import {
  useCurrentMap,
  useLiveMapState,
  useServerNow,
} from "../map-data/index.js";
import { useApiClient } from "../session/index.js";
import { InviteCard } from "./InviteCard.jsx";
import styles from "./PeoplePage.module.css";
import { RoleGuide } from "./RoleControls.jsx";
import { useStrings } from "./strings.js";
import { useAccessChange } from "./use-access-change.js";

function InviteControls({ invite }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const map = useCurrentMap();
  const changeAccess = useAccessChange();
  const now = useServerNow();
  const isOwner = map.role === "owner";
  const expiryText = formatDateTime(invite.expiresAt, now);

  const rotateInvite = () =>
    changeAccess({
      sendRequest: () => apiClient.rotateInvite(map.id),
      message: t("invite.replaced"),
    });
  const expireInvite = () =>
    changeAccess({
      sendRequest: () => apiClient.expireInvite(map.id),
      message: t("invite.replaced"),
    });

  if (invite.isExpired || invite.expiresAt <= now) {
    return (
      <>
        <Banner icon={CircleOff} title={t("invite.expired.title")}>
          {t(isOwner ? "invite.expired.owner" : "invite.expired.member")}
        </Banner>
        {isOwner && (
          <Button size="large" icon={RefreshCw} onClick={rotateInvite}>
            {t("invite.renew")}
          </Button>
        )}
      </>
    );
  }

  return (
    <>
      <InviteCard invite={invite} mapName={map.name} expiryText={expiryText} />
      <Row className={styles.inviteActions}>
        <Button variant="outline" icon={Printer} onClick={() => window.print()}>
          {t("invite.print")}
        </Button>
        {isOwner && (
          <>
            <Button variant="outline" icon={RefreshCw} onClick={rotateInvite}>
              {t("invite.replace")}
            </Button>
            <Menu
              trigger={
                <IconButton
                  variant="outline"
                  icon={EllipsisVertical}
                  label={t("invite.actions")}
                />
              }
              actions={[
                {
                  label: t("invite.expire"),
                  icon: CircleOff,
                  onSelect: expireInvite,
                },
              ]}
            />
          </>
        )}
      </Row>
      <Text variant="label" tone="secondary">
        {t("invite.note", { time: expiryText })}
      </Text>
    </>
  );
}

/** The map's invite, and what each role can do. */
export function InviteSidebar() {
  const t = useStrings();
  const map = useCurrentMap();
  const invite = useLiveMapState((state) => state.invite);

  return (
    <Sidebar title={t("invite.title")} subtitle={map.name}>
      {invite ? <InviteControls invite={invite} /> : <SkeletonRows />}
      <RoleGuide />
    </Sidebar>
  );
}
