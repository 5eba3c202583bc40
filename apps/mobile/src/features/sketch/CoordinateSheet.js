import {
  describeQueryError,
  parseCoordinateQuery,
} from "@flankline/core/coordinates";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useServices } from "../../runtime/index.js";
import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  TextField,
} from "../../ui/index.js";
import { useGridSystem } from "../grid/index.js";
import { useMapView } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

/** Asks for a position in any format that search accepts, and passes it to `onSelect`. */
export function CoordinateSheet({ onSelect, onClose }) {
  const t = useStrings();
  const { haptics } = useServices();
  const { centre } = useMapView();
  const { formatOffset } = useFormatters();
  const gridSystem = useGridSystem();
  const [text, setText] = useState("");
  const [result, setResult] = useState(null);

  function selectCandidate({ lat, lon }) {
    onClose();
    onSelect({ lat, lon });
  }

  function changeText(nextText) {
    setText(nextText);
    setResult(null);
  }

  function submitText() {
    const parsed = parseCoordinateQuery(text, {
      reference: centre,
      gridSystem,
    });
    if (parsed.status === "ok") return selectCandidate(parsed.candidates[0]);

    haptics.playHaptic("warning");
    setResult(parsed);
  }

  function describeResult() {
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
        hint={t("coordinate.hint")}
        error={result && describeResult()}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <ListGroup plain>
        {result?.candidates.map((candidate, index) => (
          <ListRow
            key={index}
            icon={MapPin}
            title={candidate.text}
            subtitle={t("coordinate.offset", {
              offset: formatOffset(centre, candidate),
            })}
            onPress={() => selectCandidate(candidate)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
