import { MAX_MAP_NAME_LENGTH } from "@flankline/core/sync";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useServices } from "../../runtime/index.js";
import { ListGroup, PromptSheet, RadioRow } from "../../ui/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { useLimitRedirect } from "./use-limit-redirect.js";

const KINDS = ["private", "shared"];

// The sign-in screen explains itself, and the message would be out of date on return from it.
const describeError = (error) =>
  error.code === "sign_in_required" ? "" : describeMapDataError(error);

/** Asks for a new map's name and kind. It keeps both while sign-in or Subscription is shown. */
export function NewMapSheet({ initialKind, onCreated, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const { status } = useSession();
  const redirectOnLimit = useLimitRedirect();
  const { idGenerator } = useServices();
  // One id per kind: a private map with the id of a shared one, whose response was lost, would be uploaded.
  const [ids] = useState(() => ({
    private: idGenerator.createId(),
    shared: idGenerator.createId(),
  }));
  const [kind, setKind] = useState(initialKind);

  async function createMap(mapName) {
    if (kind === "shared" && status !== "signedIn") router.push("/sign-in");
    await onCreated(
      await mapData
        .createMap({ id: ids[kind], name: mapName, kind })
        .catch(redirectOnLimit),
    );
  }

  return (
    <PromptSheet
      title={t("form.title")}
      label={t("form.name")}
      placeholder={t("form.placeholder")}
      maxLength={MAX_MAP_NAME_LENGTH}
      submitLabel={t("form.create")}
      describeError={describeError}
      onSubmit={createMap}
      onClose={onClose}
    >
      <ListGroup>
        {KINDS.map((option) => (
          <RadioRow
            key={option}
            title={t(`filters.${option}`)}
            subtitle={t(`form.${option}`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ListGroup>
    </PromptSheet>
  );
}
