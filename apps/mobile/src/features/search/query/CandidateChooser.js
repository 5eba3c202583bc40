import { spacing } from "@flankline/core/design";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ListGroup,
  RadioRow,
  Section,
  SegmentedControl,
  Subtitle,
  Text,
} from "../../../ui/index.js";
import { MapSheet, useMapCamera, useMapPress } from "../../map/index.js";
import { useFormatters } from "../../preferences/index.js";
import { fitPositions, getPinIdentifier, usePins } from "../pins.js";
import { useStrings } from "../strings.js";
import { describeChoice, getChoiceKind } from "./choice-descriptions.js";
import { GridSystemSection } from "./GridSystemSection.js";
import { SEARCH_FIELD_HEIGHT_PT } from "./SearchField.js";

// A longer position would wrap between its easting and its northing.
const MAX_BUTTON_POSITION_LENGTH = 22;

/** Lists the places that the text can mean, under a map of them. The nearest is preselected. */
export function CandidateChooser({ search, onChooseCandidate, onClose }) {
  const t = useStrings();
  const camera = useMapCamera();
  const { formatOffset } = useFormatters();
  const { result, origin, origins, activeGrid, chooseOrigin } = search;
  const choices = useMemo(
    () => [...result.candidates, ...result.alternatives],
    [result],
  );
  const [pressedChoice, setPressedChoice] = useState(null);
  const selected = choices.includes(pressedChoice) ? pressedChoice : choices[0];
  const kind = getChoiceKind(result);

  usePins(choices, selected);
  useEffect(() => {
    fitPositions(camera, [
      origin,
      ...(selected === pressedChoice ? [selected] : result.candidates),
    ]);
  }, [camera, origin, result, selected, pressedChoice]);

  useMapPress(({ markerId }) => {
    const choice = choices.find(
      (_, index) => getPinIdentifier(index) === markerId,
    );
    if (choice) setPressedChoice(choice);
    return true;
  });

  // A place that the user picked over the nearest was not resolved by the origin.
  const showSelected = () =>
    onChooseCandidate(
      selected === choices[0]
        ? selected
        : { ...selected, usesReference: false },
    );

  return (
    <MapSheet
      header={<View style={styles.fieldSpace} />}
      maxHeightFraction={0.62}
      title={t(`chooser.${kind}.title`, { count: selected.figureCount })}
      subtitle={t(`chooser.${kind}.subtitle`, { count: result.positionCount })}
      onClose={onClose}
      footer={
        <Button
          icon={MapPin}
          label={
            selected.text.length > MAX_BUTTON_POSITION_LENGTH
              ? t("chooser.showSelected")
              : t("chooser.show", { text: selected.text })
          }
          onPress={showSelected}
        />
      }
    >
      {choices.some(({ usesChosenGrid }) => usesChosenGrid) && (
        <GridSystemSection activeGrid={activeGrid} origin={selected} />
      )}
      {origins.length > 1 && selected.usesReference && (
        <SegmentedControl
          label={t("chooser.origin.label")}
          options={origins.map(({ source }) => ({
            value: source,
            label: t(`chooser.origin.${source}`),
          }))}
          value={origin.source}
          onChange={chooseOrigin}
        />
      )}
      <Section
        title={t(`chooser.${kind}.question`)}
        detail={t(`chooser.measuredFrom.${origin.source}`)}
      >
        <ListGroup>
          {choices.map((choice) => (
            <RadioRow
              key={choice.text}
              title={choice.text}
              subtitle={
                <ChoiceDetail
                  description={describeChoice(t, choice, { choices, origin })}
                  offset={formatOffset(origin, choice)}
                />
              }
              selected={choice === selected}
              onPress={() => setPressedChoice(choice)}
            />
          ))}
        </ListGroup>
      </Section>
    </MapSheet>
  );
}

/** The offset is on the second line, so that a long coordinate has the whole of the first. */
function ChoiceDetail({ description, offset }) {
  return (
    <View style={styles.detail}>
      <Subtitle>{description}</Subtitle>
      <Text variant="control" tabular>
        {offset}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  fieldSpace: { height: SEARCH_FIELD_HEIGHT_PT },
});
