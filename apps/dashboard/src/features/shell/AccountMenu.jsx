import { getPersonName } from "@flankline/core/people";
import { ChevronDown, LogOut, Settings, UserRound } from "lucide-react";
import { useState } from "react";
import { Button, Menu, Text } from "../../ui/index.js";
import { PreferencesDialog } from "../preferences/index.js";
import { endSession, useApiClient, useUser } from "../session/index.js";
import styles from "./AppFrame.module.css";
import { ProfileDialog } from "./ProfileDialog.jsx";
import { useStrings } from "./strings.js";

/** The signed-in user's name, which opens their profile, settings and sign-out. */
export function AccountMenu() {
  const t = useStrings();
  const apiClient = useApiClient();
  const user = useUser();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <>
      <Menu
        trigger={
          <Button variant="text">
            <span className={styles.accountName}>{getPersonName(user)}</span>
            <ChevronDown size={22} />
          </Button>
        }
        header={
          <>
            <Text variant="control">{user.email}</Text>
            <Text variant="label" tone="secondary">
              {t(`account.plans.${user.plan}`)}
            </Text>
          </>
        }
        actions={[
          {
            label: t("account.profile"),
            icon: UserRound,
            onSelect: () => setDialogName("profile"),
          },
          {
            label: t("account.settings"),
            icon: Settings,
            onSelect: () => setDialogName("settings"),
          },
          {
            label: t("account.signOut"),
            icon: LogOut,
            onSelect: () => endSession(apiClient),
          },
        ]}
      />
      {dialogName === "profile" && <ProfileDialog onClose={closeDialog} />}
      {dialogName === "settings" && <PreferencesDialog onClose={closeDialog} />}
    </>
  );
}
