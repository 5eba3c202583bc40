import { FileUp, Map as MapIcon, Printer, Users } from "lucide-react";
import { NavLink } from "react-router";
import styles from "./AppFrame.module.css";
import { useStrings } from "./strings.js";

const TABS = [
  { name: "map", path: "", icon: MapIcon },
  { name: "people", path: "/people", icon: Users },
  { name: "import", path: "/import", icon: FileUp },
  { name: "print", path: "/print", icon: Printer },
];

/** Links to the pages of a map. */
export function MapTabs({ mapId }) {
  const t = useStrings();

  return (
    <nav aria-label={t("tabs.label")} className={styles.tabs}>
      {TABS.map(({ name, path, icon: Icon }) => (
        <NavLink key={name} to={`/maps/${mapId}${path}`} end>
          <Icon size={20} />
          {t(`tabs.${name}`)}
        </NavLink>
      ))}
    </nav>
  );
}
