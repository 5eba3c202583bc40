import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";
import { IconTile, ListGroup, ListRow, Section } from "../../ui/index.js";
import { describeNotices } from "./edit-descriptions.js";
import { EntityRow, MAX_ROW_COUNT } from "./EntityRow.js";
import { useStrings } from "./strings.js";
import { UnsentSheet } from "./UnsentSheet.js";

/** "Not sent": the content of edits that the server did not apply, newest first. */
export function UnsentSection({ notices }) {
  const t = useStrings();
  const [selectedNotices, setSelectedNotices] = useState(null);

  return (
    <Section title={t("unsent.title")}>
      <ListGroup>
        {notices.length > 1 && (
          <ListRow
            leading={<IconTile icon={Layers} />}
            title={t("unsent.all", { count: notices.length })}
            subtitle={t("unsent.allHint")}
            chevron
            onPress={() => setSelectedNotices(notices)}
          />
        )}
        {notices
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map((notice) => (
            <EntityRow
              key={notice.id}
              subject={notice}
              subtitle={describeNotices([notice], "summary")}
              chevron
              onPress={() => setSelectedNotices([notice])}
            />
          ))}
      </ListGroup>
      {selectedNotices && (
        <UnsentSheet
          notices={selectedNotices}
          onClose={() => setSelectedNotices(null)}
        />
      )}
    </Section>
  );
}
