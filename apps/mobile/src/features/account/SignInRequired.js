import { useRouter } from "expo-router";
import LogIn from "lucide-react-native/icons/log-in";
import Users from "lucide-react-native/icons/users";
import { Button, EmptyState, Screen } from "../../ui/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";

/** Renders its children when signed in, and otherwise a screen that gives the `reason` to sign in. */
export function SignInRequired({ title, reason, children }) {
  const t = useStrings();
  const router = useRouter();
  const { status } = useSession();
  if (status === "signedIn") return children;

  return (
    <Screen
      surface
      title={title}
      footer={
        <Button
          icon={LogIn}
          label={t("signIn")}
          onPress={() => router.push("/sign-in")}
        />
      }
    >
      <EmptyState
        icon={Users}
        title={t(status === "expired" ? "signInAgain" : "signInFirst")}
        message={reason}
      />
    </Screen>
  );
}
