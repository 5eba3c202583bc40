import { countItemsByKind } from "@flankline/core/format-catalog";
import { formatInteger } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useWindowDimensions, View } from "react-native";
import {
  Banner,
  Button,
  Screen,
  StatGroup,
  Subtitle,
  Text,
} from "../../../ui/index.js";
import { describeMapDataError, isLimitError } from "../../map-data/index.js";
import { ItemsPreview } from "../ItemsPreview.js";
import { useStrings } from "../strings.js";
import { DestinationChoice, LayerChoice } from "./ImportChoices.js";
import { ImportLocation } from "./ImportLocation.js";
import { ImportNotices } from "./ImportNotices.js";
import { ImportProgress } from "./ImportProgress.js";
import { useImportChoices } from "./use-import-choices.js";
import { useSaveImport } from "./use-save-import.js";

// The preview takes what the details leave, so that the destination map stays in view.
const DETAILS_HEIGHT_PT = 530;
const MIN_PREVIEW_HEIGHT_PT = 110;
const MAX_PREVIEW_HEIGHT_PT = 210;

/** Shows what a file holds and what will be left out. Nothing is written until the user confirms. */
export function ImportReview({ file, result }) {
  const t = useStrings();
  const choices = useImportChoices(result.items);
  const saving = useSaveImport();
  const { height, fontScale } = useWindowDimensions();
  const previewHeight = Math.min(
    MAX_PREVIEW_HEIGHT_PT,
    Math.max(MIN_PREVIEW_HEIGHT_PT, height - DETAILS_HEIGHT_PT * fontScale),
  );

  if (saving.status === "running" || saving.status === "done") {
    return (
      <ImportProgress
        step="save"
        fileName={file.name}
        progress={saving.progress}
        onCancel={saving.cancelJob}
      />
    );
  }

  const stats = Object.entries(countItemsByKind(choices.items)).map(
    ([kind, count]) => ({
      label: t(`import.kind.${kind}`),
      value: formatInteger(count),
    }),
  );
  const confirmImport = () =>
    saving.startSaving({
      mapId: choices.map?.id ?? null,
      fileName: file.name,
      items: choices.items,
    });

  return (
    <Screen
      surface
      closeIcon
      title={t("import.reviewTitle")}
      footer={
        <ReviewFooter
          choices={choices}
          error={saving.error}
          onConfirm={confirmImport}
        />
      }
    >
      <ItemsPreview items={choices.items} height={previewHeight} />
      <View>
        <Text variant="headline" numberOfLines={2}>
          {file.name}
        </Text>
        <Subtitle>{`${t(`format.${result.format}.name`)} · ${result.crsName}`}</Subtitle>
        <ImportLocation items={result.items} />
      </View>
      <StatGroup stats={stats} />
      <ImportNotices result={result} />
      <DestinationChoice choices={choices} />
      <LayerChoice choices={choices} />
    </Screen>
  );
}

function ReviewFooter({ choices, error, onConfirm }) {
  const t = useStrings();
  const router = useRouter();
  const { items, layers, isOverLimit, canRaiseLimit, roomCount } = choices;
  const count = items.length;
  const openSubscription = (reason) =>
    router.push({ pathname: "/subscription", params: { reason } });
  const errorAction = isLimitError(error) &&
    canRaiseLimit && {
      label: t("pro"),
      onPress: () => openSubscription(error.code),
    };

  return (
    <>
      {isOverLimit && (
        <Banner
          title={t("import.limitTitle")}
          message={t("import.limitMessage", {
            count,
            roomCount,
            context: layers.length > 1 ? "layers" : undefined,
          })}
        />
      )}
      {error && !isOverLimit && (
        <Banner
          title={t("import.failedTitle")}
          message={describeMapDataError(error)}
          action={errorAction}
        />
      )}
      {isOverLimit && canRaiseLimit ? (
        <Button
          label={t("import.seePro")}
          onPress={() => openSubscription("item_limit")}
        />
      ) : (
        <Button
          icon={Check}
          label={t("import.confirm", { count })}
          disabled={isOverLimit || count === 0}
          onPress={onConfirm}
        />
      )}
    </>
  );
}
