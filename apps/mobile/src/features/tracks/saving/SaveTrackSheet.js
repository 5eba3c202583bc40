import { MAX_NAME_LENGTH } from "@flankline/core/sync";
import { formatDuration } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useServices } from "../../../runtime/index.js";
import {
  Banner,
  BottomSheet,
  Button,
  Section,
  Select,
  TextField,
  useAction,
  useSnackbar,
} from "../../../ui/index.js";
import { describeMapDataError } from "../../map-data/index.js";
import { useLimitRedirect } from "../../maps/index.js";
import { useFormatters } from "../../preferences/index.js";
import { useRefreshTracks } from "../history/track-queries.js";
import { useStrings } from "../strings.js";
import { LineSymbolField } from "./LineSymbolField.js";
import { PLAIN_LINE_COLOUR, useSaveForm } from "./use-save-form.js";

/** Asks for a track's name, symbol and map, and passes them to `onSave`. `otherActions` go under its button. */
export function SaveTrackSheet({ track, otherActions, onSave, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const { haptics } = useServices();
  const { formatDistance } = useFormatters();
  const showSnackbar = useSnackbar();
  const redirectOnLimit = useLimitRedirect();
  const refreshTracks = useRefreshTracks();
  const form = useSaveForm(track);
  const { map } = form;
  const subtitle = t("save.summary", {
    count: track.summary.movingSegmentCount,
    distance: formatDistance(track.summary.lengthM),
    duration: formatDuration(track.durationMs),
  });

  const saving = useAction(async () => {
    await onSave(form.buildSaveOptions()).catch(redirectOnLimit);
    haptics.playHaptic("success");
    showSnackbar({ message: t("save.done", { map: map.name }) });
    refreshTracks();
    onClose();
  });

  const footer = (
    <>
      {saving.error && <Banner title={describeMapDataError(saving.error)} />}
      {map ? (
        <Button
          icon={Check}
          label={t("save.submit", { map: map.name })}
          busy={saving.isRunning}
          onPress={saving.runAction}
        />
      ) : (
        <Button
          label={t("save.openMaps")}
          onPress={() => router.push("/maps")}
        />
      )}
      {otherActions}
    </>
  );

  return (
    <BottomSheet
      title={t("save.title")}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}
    >
      {map ? (
        <SaveFields form={form} />
      ) : (
        <Banner title={t("save.noMapTitle")} message={t("save.noMapMessage")} />
      )}
    </BottomSheet>
  );
}

function SaveFields({
  form: { draft, defaultName, map, editableMaps, changeDraft },
}) {
  const t = useStrings();
  const mapOptions = editableMaps.map((option) => ({
    value: option.id,
    label: option.name,
    description: t(`save.${option.kind}`),
  }));

  return (
    <>
      <TextField
        label={t("save.name")}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={draft.name}
        onChangeText={(text) => changeDraft({ name: text })}
      />
      <LineSymbolField
        symbolSet={map.settings.symbolSet}
        colour={PLAIN_LINE_COLOUR}
        value={{ symbolCode: draft.symbolCode, status: draft.status }}
        onChange={changeDraft}
      />
      <Section title={t("save.map")} detail={t(`save.${map.kind}`)}>
        <Select
          label={t("save.map")}
          options={mapOptions}
          value={map.id}
          onChange={(mapId) => changeDraft({ mapId })}
        />
      </Section>
    </>
  );
}
