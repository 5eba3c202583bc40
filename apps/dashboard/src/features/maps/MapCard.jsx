import { ROLE_NAMES } from "@flankline/core/people";
import { formatDate, formatDateTime } from "@flankline/core/units";
import { Archive, Clock } from "lucide-react";
import { Link } from "react-router";
import { useNow } from "../../runtime/index.js";
import { Card, StatusLine, Text } from "../../ui/index.js";
import { MapMenu } from "./MapMenu.jsx";
import styles from "./MapsPage.module.css";
import { MapThumbnail } from "./MapThumbnail.jsx";
import { useStrings } from "./strings.js";

/** One map of the list. The whole card opens it. */
export function MapCard({ map, onChange }) {
  const t = useStrings();
  const now = useNow(60_000);
  const summaryParts = [
    ROLE_NAMES[map.role],
    t("people", { count: map.memberCount }),
    t("items", { count: map.itemCount }),
  ];

  return (
    <Card as="li" className={styles.card}>
      <MapThumbnail map={map} />
      <div className={styles.cardBody}>
        <div className={styles.cardTexts}>
          <Text
            as={Link}
            to={`/maps/${map.id}`}
            variant="headline"
            isTruncated
            className={styles.cardLink}
          >
            {map.name}
          </Text>
          <Text variant="label" tone="secondary">
            {summaryParts.join(" · ")}
          </Text>
          {map.archivedAt ? (
            <StatusLine icon={Archive}>
              {t("archivedOn", { date: formatDate(map.archivedAt, now) })}
            </StatusLine>
          ) : (
            <StatusLine icon={Clock}>
              {t("changed", { time: formatDateTime(map.updatedAt, now) })}
            </StatusLine>
          )}
        </div>
        <MapMenu map={map} onChange={onChange} />
      </div>
    </Card>
  );
}
