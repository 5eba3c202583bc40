import { SYMBOL_SET_NAMES, SYMBOL_SETS } from "@flankline/core/symbols";
import { MAX_MAP_NAME_LENGTH } from "@flankline/core/sync";
import { useState } from "react";
import { useNavigate } from "react-router";
import { SegmentedControl, Text, TextField } from "../../ui/index.js";
import { RequestDialog, useApiClient } from "../session/index.js";
import { useStrings } from "./strings.js";

const SYMBOL_SET_OPTIONS = SYMBOL_SETS.map((value) => ({
  value,
  label: SYMBOL_SET_NAMES[value],
}));

function NameField(props) {
  const t = useStrings();
  return (
    <TextField
      label={t("create.name")}
      maxLength={MAX_MAP_NAME_LENGTH}
      data-autofocus
      {...props}
    />
  );
}

/** Creates a shared map and opens it. */
export function CreateMapDialog({ onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const navigate = useNavigate();
  // One id for every attempt, so that a retry after a lost response makes no second map.
  const [id] = useState(() => crypto.randomUUID());
  const [name, setName] = useState("");
  const [symbolSet, setSymbolSet] = useState(SYMBOL_SETS[0]);

  async function createMap() {
    await apiClient.createMap({ id, name, symbolSet });
    await navigate(`/maps/${id}`);
  }

  return (
    <RequestDialog
      title={t("create.title")}
      submitLabel={t("create.submit")}
      canSubmit={name.trim() !== ""}
      sendRequest={createMap}
      onClose={onClose}
    >
      <NameField value={name} onChange={setName} />
      <SegmentedControl
        label={t("create.symbolSet")}
        options={SYMBOL_SET_OPTIONS}
        value={symbolSet}
        onChange={setSymbolSet}
      />
    </RequestDialog>
  );
}

/** Renames a map. */
export function RenameMapDialog({ map, onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const [name, setName] = useState(map.name);

  return (
    <RequestDialog
      title={t("rename.title")}
      submitLabel={t("rename.submit")}
      canSubmit={name.trim() !== ""}
      sendRequest={() => apiClient.updateMap(map.id, { name })}
      onClose={onClose}
    >
      <NameField value={name} onChange={setName} />
    </RequestDialog>
  );
}

/** Confirms an `action` that cannot be fully undone: "archive", "leave" or "delete". */
export function ConfirmMapDialog({ map, action, sendRequest, onClose }) {
  const t = useStrings();

  return (
    <RequestDialog
      title={t(`${action}.title`, { name: map.name })}
      submitLabel={t(`${action}.submit`)}
      cancelLabel={t(`${action}.cancel`)}
      isDestructive={action !== "archive"}
      sendRequest={sendRequest}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t(`${action}.message`, { count: map.memberCount })}
      </Text>
    </RequestDialog>
  );
}
