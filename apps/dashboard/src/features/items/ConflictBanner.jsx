import { describeItemSymbol } from "@flankline/core/symbols";
import { ListPlus } from "lucide-react";
import { Banner, Button, Row, Stack } from "../../ui/index.js";
import { QuotedValue } from "./QuotedValue.jsx";
import { useStrings } from "./strings.js";

/** Shows what another member changed while the form was open. `onKeepBoth` adds a button that joins the notes. */
export function ConflictBanner({
  conflict: { serverItem, fields },
  onKeepBoth,
}) {
  const t = useStrings();
  const actorName = serverItem.updatedByName ?? t("unknownAuthor");

  if (serverItem.deleted) {
    return (
      <Banner tone="warning" title={t("edit.deleted.title", { actorName })}>
        {t("edit.deleted.message")}
      </Banner>
    );
  }

  const values = Object.entries({
    name: serverItem.name,
    status: describeItemSymbol(serverItem),
    notes: serverItem.notes,
  }).filter(([field]) => fields.includes(field));

  return (
    <Banner tone="warning" title={t("edit.conflict.title", { actorName })}>
      <Stack gap="sm">
        {t("edit.conflict.message")}
        {values.map(([field, value]) => (
          <QuotedValue key={field} label={t(`edit.conflict.${field}`)}>
            {value || t("edit.conflict.cleared")}
          </QuotedValue>
        ))}
        {onKeepBoth && (
          <Row>
            <Button variant="outline" icon={ListPlus} onClick={onKeepBoth}>
              {t("edit.conflict.keepBoth")}
            </Button>
          </Row>
        )}
      </Stack>
    </Banner>
  );
}
