import { LABEL_STYLE } from "@flankline/core/scene";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Rect, Text as SvgText } from "react-native-svg";
import { useServices } from "../../runtime/index.js";
import { getFontStyle } from "../../ui/index.js";
import { convertCoordinateToLatLng } from "../map/index.js";
import { getLabelIdentifier } from "./marker-identifiers.js";
import { comparePrimitiveProp } from "./primitive-equality.js";
import { useTracksViewChanges } from "./use-tracks-view-changes.js";

function LabelFace({ label }) {
  const {
    text,
    fontSizePt,
    colour,
    haloColour,
    backgroundColour,
    widthPt,
    heightPt,
  } = label;
  const textProps = {
    x: widthPt / 2,
    y: heightPt / 2 + fontSizePt * LABEL_STYLE.baselineOffsetEm,
    fontFamily: getFontStyle("caption").fontFamily,
    fontSize: fontSizePt,
    textAnchor: "middle",
  };

  return (
    <Svg width={widthPt} height={heightPt}>
      {backgroundColour ? (
        <Rect
          x={1}
          y={1}
          width={widthPt - 2}
          height={heightPt - 2}
          rx={heightPt / 2 - 1}
          fill={backgroundColour}
          stroke={haloColour}
          strokeWidth={LABEL_STYLE.pillBorderWidthPt}
        />
      ) : (
        <SvgText
          {...textProps}
          fill={haloColour}
          stroke={haloColour}
          strokeWidth={LABEL_STYLE.haloWidthPt}
          strokeLinejoin="round"
        >
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={colour}>
        {text}
      </SvgText>
    </Svg>
  );
}

/** Draws a label primitive. Other props go to react-native-maps' Marker. */
export const LabelMarker = memo(function LabelMarker({
  label,
  ...markerProps
}) {
  const { Marker } = useServices().mapComponents;
  const {
    text,
    colour,
    haloColour,
    backgroundColour,
    widthPt,
    heightPt,
    offsetYPt,
  } = label;
  const appearanceKey = [
    text,
    colour,
    haloColour,
    backgroundColour,
    offsetYPt,
    markerProps.zIndex,
  ].join();
  const tracksViewChanges = useTracksViewChanges(appearanceKey);

  // An anchor must lie within its marker, so the view is padded to reach the coordinate.
  const paddingTop = Math.max(0, offsetYPt - heightPt / 2);
  const paddingBottom = Math.max(0, -offsetYPt - heightPt / 2);
  const height = paddingTop + heightPt + paddingBottom;

  // Android takes no new snapshot when SVG content changes, so a new appearance is a new marker.
  return (
    <Marker
      key={appearanceKey}
      identifier={getLabelIdentifier(label)}
      accessibilityLabel={text}
      coordinate={convertCoordinateToLatLng(label.coordinate)}
      anchor={{ x: 0.5, y: (paddingTop + heightPt / 2 - offsetYPt) / height }}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      {...markerProps}
    >
      <View collapsable={false} style={{ width: widthPt, height, paddingTop }}>
        <LabelFace label={label} />
      </View>
    </Marker>
  );
}, comparePrimitiveProp("label"));
