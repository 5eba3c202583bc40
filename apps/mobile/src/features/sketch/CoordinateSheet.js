import {
  describeQueryError,
  parseCoordinateQuery,
} from "@flankline/core/coordinates";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { BottomSheet, Button, ListRow, TextField } from "../../ui/index.js";
import { useActiveGrid, useOpenSheetGrid } from "../grid/index.js";
import { useMapView } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { ReadingNotes } from "../search/index.js";
import { useStrings } from "./strings.js";

/** Asks for a position in any format that search accepts, shows how it is read, and passes it to `onSelect`. */
export function CoordinateSheet({ onSelect, onClose }) {
  const t = useStrings();
  const { haptics } = useServices();
  const origin = { ...useMapView().centre, source: "centre" };
  const activeGrid = useActiveGrid(useOpenSheetGrid());
  const [text, setText] = useState("");
  const [isRefused, setIsRefused] = useState(false);
  const result = parseCoordinateQuery(text, {
    reference: origin,
    gridSystem: activeGrid.gridSystem,
    sheetZone: activeGrid.sheet?.zone,
  });

  function selectCandidate({ lat, lon }) {
    onClose();
    onSelect({ lat, lon });
  }

  function changeText(nextText) {
    setText(nextText);
    setIsRefused(false);
  }

  function submitText() {
    if (result.status === "ok") return selectCandidate(result.candidates[0]);

    haptics.playHaptic("warning");
    setIsRefused(true);
  }

  function describeRefusal() {
    if (!isRefused || result.status === "ok") return undefined;
    if (result.status === "ambiguous") return t("coordinate.ambiguous");

    const { title, message } = describeQueryError(result);
    return `${title}. ${message}`;
  }

  return (
    <BottomSheet
      title={t("coordinate.title")}
      onClose={onClose}
      footer={
        <Button
          icon={Check}
          label={t("coordinate.submit")}
          onPress={submitText}
        />
      }
    >
      <TextField
        autoFocus
        label={t("coordinate.label")}
        hint={result.status === "invalid" ? t("coordinate.hint") : undefined}
        error={describeRefusal()}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {result.candidates.map((candidate, index) => (
        <CandidateRow
          key={index}
          candidate={candidate}
          search={{ origin, activeGrid }}
          onPress={() => selectCandidate(candidate)}
        />
      ))}
    </BottomSheet>
  );
}

function CandidateRow({ candidate, search, onPress }) {
  const t = useStrings();
  const offset = useFormatters().formatOffset(search.origin, candidate);

  return (
    <View>
      <ListRow
        icon={MapPin}
        title={candidate.text}
        subtitle={t("coordinate.offset", { offset })}
        onPress={onPress}
      />
      <ReadingNotes candidate={candidate} search={search} />
    </View>
  );
}
