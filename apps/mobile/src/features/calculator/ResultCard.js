import {
  radii,
  ratingColors,
  spacing,
  typeScale,
} from "@flankline/core/design";
import { formatDangerIndex } from "@flankline/core/fire-behaviour";
import Flame from "lucide-react-native/icons/flame";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, Icon, StatusLine, Text } from "../../ui/index.js";
import { formatRateOfSpread } from "./calculation.js";
import { RatingScale } from "./RatingScale.js";
import { useStrings } from "./strings.js";

// At this size a three-digit index stays clear of the rate beside it.
const FIGURE_SIZE_PER_WIDTH = 0.115;

function describeSpread(t, slopeDeg) {
  if (!slopeDeg) return t("spread.flat");
  return t(slopeDeg > 0 ? "spread.uphill" : "spread.downhill", {
    degrees: Math.abs(slopeDeg),
  });
}

/** The index, rating and rate of spread, or which input is blocking them. */
export function ResultCard({
  calculation: { model, inputs, outputs, invalidNames },
}) {
  const styles = useStyles();
  const t = useStrings();

  if (!outputs) {
    return (
      <View accessible aria-live="polite" style={[styles.card, styles.blocked]}>
        <Text variant="titleLarge" color="colorOnReadout">
          {t("noResult")}
        </Text>
        <Text color="colorOnReadoutSecondary">
          {t("fixInput", {
            input: t(`inputs.${invalidNames[0]}.label`).toLowerCase(),
          })}
        </Text>
      </View>
    );
  }

  const {
    dangerIndex,
    rating,
    legacyRating,
    rateOfSpreadKmh,
    extrapolatedNames,
  } = outputs;
  const ratingName = t(`ratings.${rating}`);

  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <Figure
          label={t(`indexLabel.${model}`)}
          value={formatDangerIndex(dangerIndex)}
        />
        <Figure
          label={describeSpread(t, inputs.slopeDeg)}
          value={formatRateOfSpread(rateOfSpreadKmh)}
          unit={t("speedUnit")}
          align="right"
        />
      </View>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={t("ratingLabel", { rating: ratingName })}
          style={[styles.badge, { backgroundColor: ratingColors[rating] }]}
        >
          <Icon icon={Flame} size={18} color="colorOnAccent" />
          <Text weight={600} color="colorOnAccent" style={styles.badgeText}>
            {ratingName}
          </Text>
        </View>
        <View style={styles.ratingNotes}>
          {extrapolatedNames.length > 0 ? (
            <StatusLine
              icon={TriangleAlert}
              color="colorWarningOnReadout"
              text={t("extrapolated.title")}
            />
          ) : (
            <RatingNote text={t("estimate")} />
          )}
          {legacyRating && legacyRating !== rating && (
            <RatingNote
              text={t("legacyRating", { rating: t(`ratings.${legacyRating}`) })}
            />
          )}
        </View>
      </View>
      <RatingScale dangerIndex={dangerIndex} rating={rating} />
    </View>
  );
}

function RatingNote({ text }) {
  return (
    <Text variant="caption" weight={400} color="colorOnReadoutSecondary">
      {text}
    </Text>
  );
}

function Figure({ label, value, unit, align }) {
  const styles = useStyles();
  const fontSize = Math.min(
    typeScale.display.fontSize,
    useWindowDimensions().width * FIGURE_SIZE_PER_WIDTH,
  );

  return (
    <View accessible style={align === "right" && styles.rightFigure}>
      <Text variant="label" color="colorOnReadoutSecondary" align={align}>
        {label}
      </Text>
      <Text
        variant="display"
        color="colorOnReadout"
        tabular
        align={align}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize }}
      >
        {value}
        {unit && (
          <Text
            variant="label"
            weight={500}
            color="colorOnReadout"
          >{` ${unit}`}</Text>
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // One height with and without a result keeps the steppers still under the thumb.
  card: {
    minHeight: 202,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.colorFloatingBorder : theme.colorReadout,
    backgroundColor: theme.colorReadout,
  },
  blocked: { justifyContent: "center", alignItems: "center" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  rightFigure: { marginLeft: "auto" },
  ratingNotes: {
    marginLeft: "auto",
    minHeight: 36,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  badge: {
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.sm,
  },
  // Large bold text keeps its required contrast on the Catastrophic red.
  badgeText: { fontSize: 19 },
}));
