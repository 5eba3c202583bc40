import { getPersonName } from "@flankline/core/people";
import { matchesFilter } from "@flankline/core/text-search";
import { Search } from "lucide-react";
import { useState } from "react";
import { Button, Row, Stack, Text, TextField } from "../../ui/index.js";
import { useLiveMap, useServerNow } from "../map-data/index.js";
import { RequestDialog, useApiClient, useUser } from "../session/index.js";
import { AccessTable } from "./AccessTable.jsx";
import { MemberRow } from "./MemberRow.jsx";
import styles from "./PeoplePage.module.css";
import { useStrings } from "./strings.js";

const PAGE_LENGTH = 25;

function RemoveMemberDialog({ member, onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const { mapId, refresh } = useLiveMap();

  return (
    <RequestDialog
      title={t("remove.title", { name: getPersonName(member) })}
      submitLabel={t("actions.remove")}
      cancelLabel={t("remove.cancel")}
      isDestructive
      sendRequest={() =>
        apiClient.removeMember(mapId, member.userId).then(refresh)
      }
      onClose={onClose}
    >
      <Text tone="secondary">{t("remove.message")}</Text>
    </RequestDialog>
  );
}

/** Everyone with access, the user first, a page at a time. */
export function MemberTable({ members }) {
  const t = useStrings();
  const user = useUser();
  const now = useServerNow();
  const [filterText, setFilterText] = useState("");
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [removedMember, setRemovedMember] = useState(null);

  const owners = members.filter((member) => member.directRole === "owner");
  const matchingMembers = members
    .filter((member) =>
      matchesFilter(filterText, [member.callsign, member.displayName]),
    )
    .sort(
      (first, second) =>
        Number(second.userId === user.id) - Number(first.userId === user.id),
    );

  const total = matchingMembers.length;
  const lastPageIndex = Math.max(0, Math.ceil(total / PAGE_LENGTH) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_LENGTH;
  const pageMembers = matchingMembers.slice(
    startIndex,
    startIndex + PAGE_LENGTH,
  );

  return (
    <Stack as="section">
      <Row className={styles.spread}>
        <Text as="h2" variant="title">
          {t("people", { count: members.length })}
        </Text>
        <TextField
          label={t("search")}
          isLabelHidden
          placeholder={t("search")}
          icon={Search}
          className={styles.search}
          value={filterText}
          onChange={setFilterText}
        />
      </Row>
      <AccessTable columns={["callsign", "vehicle", "position", "source"]}>
        {pageMembers.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isLastOwner={owners.length === 1 && owners[0] === member}
            now={now}
            onRemove={() => setRemovedMember(member)}
          />
        ))}
        {total === 0 && (
          <tr>
            <td colSpan={6}>{t("noMatches")}</td>
          </tr>
        )}
      </AccessTable>
      {lastPageIndex > 0 && (
        <Row className={styles.spread}>
          <Text variant="label" tone="secondary">
            {t("paging.range", {
              first: startIndex + 1,
              last: startIndex + pageMembers.length,
              total,
            })}
          </Text>
          <Button
            variant="outline"
            disabled={pageIndex === 0}
            onClick={() => setPageIndex(pageIndex - 1)}
          >
            {t("paging.previous")}
          </Button>
          <Button
            variant="outline"
            disabled={pageIndex === lastPageIndex}
            onClick={() => setPageIndex(pageIndex + 1)}
          >
            {t("paging.next")}
          </Button>
        </Row>
      )}
      {removedMember && (
        <RemoveMemberDialog
          member={removedMember}
          onClose={() => setRemovedMember(null)}
        />
      )}
    </Stack>
  );
}
