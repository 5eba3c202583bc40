import { useRouter } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { getSession, useSession } from "../session/index.js";
import { AccountCard } from "./AccountCard.js";
import { ProfileRows } from "./ProfileRows.js";
import { SignInRequired } from "./SignInRequired.js";
import { useStrings } from "./strings.js";

/** The profile, with sign out and account deletion. */
export function AccountScreen() {
  const t = useStrings();
  const router = useRouter();
  const session = useInstance(getSession);
  const { status, user } = useSession();
  const [confirmation, setConfirmation] = useState(null);
  const sheetProps = {
    describeError: describeMapDataError,
    onClose: () => setConfirmation(null),
  };

  if (!user)
    return (
      <SignInRequired
        title={t("account.title")}
        reason={t("account.signInReason")}
      />
    );

  return (
    <Screen title={t("account.title")}>
      <AccountCard user={user} />
      {status === "expired" && (
        <Banner
          title={t("sessionEnded")}
          message={t("sessionEndedMessage")}
          action={{
            label: t("signIn"),
            onPress: () => router.push("/sign-in"),
          }}
        />
      )}
      <Section title={t("profile.section")}>
        <ProfileRows includesName />
      </Section>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t("account.signOut")}
          onPress={() => setConfirmation("signOut")}
        />
        <ListRow
          icon={Trash}
          color="colorDanger"
          title={t("account.delete")}
          onPress={() => setConfirmation("delete")}
        />
      </ListGroup>
      {confirmation === "signOut" && (
        <ConfirmSheet
          title={t("account.signOutTitle")}
          message={t("account.signOutMessage")}
          confirmVariant="outline"
          confirmIcon={LogOut}
          confirmLabel={t("account.signOut")}
          cancelLabel={t("account.staySignedIn")}
          onConfirm={session.signOut}
          {...sheetProps}
        />
      )}
      {confirmation === "delete" && (
        <ConfirmSheet
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage", { email: user.email })}
          confirmIcon={Trash}
          confirmLabel={t("account.deleteConfirm")}
          cancelLabel={t("account.keep")}
          onConfirm={session.deleteAccount}
          {...sheetProps}
        />
      )}
    </Screen>
  );
}
