import { describeItemSymbol, getItemTitle } from "@flankline/core/symbols";
import { matchesFilter } from "@flankline/core/text-search";
import { formatDateTime } from "@flankline/core/units";
import { FileUp, MapPin } from "lucide-react";
import { useMemo } from "react";
import {
  Button,
  EmptyState,
  FieldLabel,
  ListRow,
  Text,
  VirtualList,
} from "../../ui/index.js";
import { ItemIcon } from "../map/index.js";
import { useCanEdit, useMapItems, useServerNow } from "../map-data/index.js";
import { useFormatters, usePreferences } from "../preferences/index.js";
import { formatShortReference, listItemMeasurements } from "./item-text.js";
import { useStrings } from "./strings.js";

function ItemRow({ item, now, ...rowProps }) {
  const t = useStrings();
  const formatters = useFormatters();
  const { gridSystem } = usePreferences();
  const summary = useMemo(
    () =>
      listItemMeasurements(item, formatters)[0]?.value ??
      formatShortReference(item, gridSystem),
    [item, formatters, gridSystem],
  );

  return (
    <ListRow
      as="button"
      isTruncated
      leading={<ItemIcon item={item} />}
      title={getItemTitle(item)}
      subtitle={`${summary} · ${item.authorName ?? t("unknownAuthor")}`}
      trailing={
        <Text as="span" variant="label" tone="secondary">
          {formatDateTime(item.updatedAt, now)}
        </Text>
      }
      {...rowProps}
    />
  );
}

/** The map's items, filtered by name, notes, symbol and author. */
export function ItemList({ filterText, selectedId, onSelect }) {
  const t = useStrings();
  const items = useMapItems();
  const canEdit = useCanEdit();
  const now = useServerNow();

  const matchingItems = useMemo(() => {
    if (!filterText) return items;
    return items.filter((item) =>
      matchesFilter(filterText, [
        item.name,
        item.notes,
        item.authorName,
        describeItemSymbol(item),
      ]),
    );
  }, [items, filterText]);

  if (items.length === 0) {
    const action = canEdit && (
      <Button to="import" icon={FileUp}>
        {t("empty.action")}
      </Button>
    );
    return (
      <EmptyState icon={MapPin} title={t("empty.title")} action={action}>
        {t("empty.message")}
      </EmptyState>
    );
  }

  return (
    <>
      <FieldLabel as="span" label={t("order")} hint={t("edited")} />
      <VirtualList
        label={t("list")}
        rows={matchingItems}
        getKey={(item) => item.id}
        selectedKey={selectedId}
        renderRow={(item, rowProps) => (
          <ItemRow
            item={item}
            now={now}
            {...rowProps}
            onClick={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
}
