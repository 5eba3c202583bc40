import {
  formatGridDistance,
  listCoordinateFormats,
  preventFigureWrapping,
} from "@flankline/core/coordinates";
import Copy from "lucide-react-native/icons/copy";
import { useServices } from "../../../runtime/index.js";
import {
  ListGroup,
  Section,
  useSnackbar,
  ValueRow,
} from "../../../ui/index.js";
import { useGridOptions } from "../../preferences/index.js";
import { useStrings } from "../strings.js";

/** `position` in every format. Tapping a row copies it. */
export function FormatList({ position, gridSystem }) {
  const t = useStrings();
  const { sheetZone } = useGridOptions()(position);
  const showSnackbar = useSnackbar();
  const { clipboard } = useServices();
  const { precisionM } = position;

  async function copyText(text) {
    await clipboard.setText(text);
    showSnackbar({ message: t("result.copied", { text }) });
  }

  return (
    <Section
      title={
        precisionM > 1
          ? t("result.centreOfSquare", { size: formatGridDistance(precisionM) })
          : t("result.everyFormat")
      }
      detail={t("result.datum")}
    >
      <ListGroup>
        {listCoordinateFormats(position, gridSystem, sheetZone).map(
          ({ label, text, value }) => (
            <ValueRow
              key={label}
              label={label}
              value={preventFigureWrapping(value)}
              icon={Copy}
              aria-label={t("result.copy", { label, text: value })}
              haptic="selection"
              onPress={() => copyText(text)}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}
