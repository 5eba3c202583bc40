import { MapPinOff, TriangleAlert } from "lucide-react";
import { Button, EmptyState } from "../../ui/index.js";
import { AppFrame } from "./AppFrame.jsx";
import styles from "./AppFrame.module.css";
import { useStrings } from "./strings.js";

/** For an address that matches no page. */
export function NotFoundPage() {
  const t = useStrings();

  return (
    <AppFrame>
      <EmptyState
        icon={MapPinOff}
        titleElement="h1"
        title={t("notFound.title")}
        action={<Button to="/maps">{t("allMaps")}</Button>}
      >
        {t("notFound.message")}
      </EmptyState>
    </AppFrame>
  );
}

/** For an error in rendering or loading a page. */
export function ErrorPage() {
  const t = useStrings();

  return (
    <main className={styles.errorPage}>
      <EmptyState
        icon={TriangleAlert}
        titleElement="h1"
        title={t("crashed.title")}
        action={
          <Button onClick={() => window.location.reload()}>
            {t("crashed.reload")}
          </Button>
        }
      >
        {t("crashed.message")}
      </EmptyState>
    </main>
  );
}
