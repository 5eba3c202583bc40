import { Link } from "react-router";
import { Logo } from "../../ui/index.js";
import { AccountMenu } from "./AccountMenu.jsx";
import styles from "./AppFrame.module.css";
import { useStrings } from "./strings.js";

/** The navigation bar above a signed-in page. */
export function AppFrame({ title, tabs, status, notices, children }) {
  const t = useStrings();

  return (
    <div className={styles.frame}>
      <title>{title ? t("pageTitle", { title }) : t("productName")}</title>
      <header className={styles.navigationBar}>
        <Link to="/maps" className={styles.brand}>
          <Logo size={36} />
          {t("productName")}
        </Link>
        {tabs}
        <div className={styles.account}>
          {status}
          <AccountMenu />
        </div>
      </header>
      {notices}
      <main className={styles.main}>{children}</main>
    </div>
  );
}
