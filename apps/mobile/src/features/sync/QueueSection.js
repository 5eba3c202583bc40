import { formatAge, formatDateTime } from "@flankline/core/units";
import Clock from "lucide-react-native/icons/clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useEffect, useState } from "react";
import { useNow, useServices } from "../../runtime/index.js";
import {
  Badge,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  useIsLargeText,
} from "../../ui/index.js";
import { useCurrentMap, useMapData, useMaps } from "../map-data/index.js";
import { describeChange } from "./edit-descriptions.js";
import { EntityRow, MAX_ROW_COUNT } from "./EntityRow.js";
import { useStrings } from "./strings.js";

async function listFirstEdits(replication, maps) {
  const edits = [];
  for (const map of maps.filter(({ pendingCount }) => pendingCount > 0)) {
    const mapEdits = await replication.listPendingEdits(
      map.key,
      MAX_ROW_COUNT - edits.length,
    );
    edits.push(...mapEdits.map((edit) => ({ ...edit, map })));
  }
  return edits;
}

function useFirstEdits() {
  const { errorReporter } = useServices();
  const { replication } = useMapData();
  const maps = useMaps();
  const [edits, setEdits] = useState([]);

  useEffect(() => {
    let isCurrent = true;
    listFirstEdits(replication, maps).then(
      (firstEdits) => isCurrent && setEdits(firstEdits),
      errorReporter.reportError,
    );
    return () => {
      isCurrent = false;
    };
  }, [replication, maps, errorReporter]);

  return edits;
}

/** The edits that wait to be sent, followed by `uploadRows`. */
export function QueueSection({ pendingCount, retryAt, uploadRows }) {
  const t = useStrings();
  const nowMs = useNow(1_000);
  const currentMapId = useCurrentMap().id;
  const edits = useFirstEdits();
  const showsBadge = !useIsLargeText();
  const nextTry = retryAt
    ? t("queue.nextTry", { delay: formatAge(Math.max(1_000, retryAt - nowMs)) })
    : null;

  function describeEdit(edit) {
    const change = `${describeChange(edit)} ${formatDateTime(edit.updatedAt, nowMs)}`;
    return edit.map.id === currentMapId
      ? change
      : `${change} · ${edit.map.name}`;
  }

  return (
    <Section title={t("queue.title")} detail={nextTry}>
      <ListGroup>
        {edits.map((edit) => (
          <EntityRow
            key={edit.id}
            subject={edit}
            subtitle={describeEdit(edit)}
            trailing={
              showsBadge && <Badge icon={Clock} label={t("queue.waiting")} />
            }
          />
        ))}
        {pendingCount > MAX_ROW_COUNT && (
          <ListRow
            leading={<IconTile icon={Ellipsis} />}
            title={t("queue.more", { count: pendingCount - MAX_ROW_COUNT })}
          />
        )}
        {uploadRows}
      </ListGroup>
    </Section>
  );
}
