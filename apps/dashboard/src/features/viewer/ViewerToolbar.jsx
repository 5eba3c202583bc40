import { Layers, Ruler, UserPlus } from "lucide-react";
import { Button, Card } from "../../ui/index.js";
import { ExportButton } from "../export/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { SearchBox } from "../search/index.js";
import { useStrings } from "./strings.js";
import styles from "./Viewer.module.css";

const TOOL_ICONS = { layers: Layers, measure: Ruler };

/** Search, tools and sharing, along the top of the map. */
export function ViewerToolbar({ tool, onToolChange, onSearchResult }) {
  const t = useStrings();
  const map = useCurrentMap();

  return (
    <div className={styles.toolbar}>
      <SearchBox onResult={onSearchResult} />
      <Card isFloating className={styles.tools}>
        {Object.entries(TOOL_ICONS).map(([name, icon]) => (
          <Button
            key={name}
            variant="text"
            icon={icon}
            aria-pressed={tool === name}
            onClick={() => onToolChange(tool === name ? null : name)}
          >
            {t(name)}
          </Button>
        ))}
      </Card>
      {map.state === "active" && (
        <Card isFloating className={styles.action}>
          <Button to="people" variant="text" icon={UserPlus} isCollapsible>
            {t("invite")}
          </Button>
        </Card>
      )}
      <Card isFloating className={styles.action}>
        <ExportButton isCollapsible />
      </Card>
    </div>
  );
}
