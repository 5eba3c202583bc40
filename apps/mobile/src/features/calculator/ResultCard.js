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
        <Text color="colorOnReadoutSecondary" align="center">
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

  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.figures}>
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
        <RatingBadge rating={rating} />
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

/** The result in one row, which floats over the inputs once `ResultCard` has scrolled away. */
export function ResultBar({
  outputs: { dangerIndex, rating, rateOfSpreadKmh },
}) {
  const styles = useStyles();
  const t = useStrings();

  return (
    <View testID="result-bar" style={[styles.card, styles.row, styles.bar]}>
      <Text variant="headline" weight={600} color="colorOnReadout" tabular>
        {formatDangerIndex(dangerIndex)}
      </Text>
      <RatingBadge rating={rating} />
      <Text
        variant="headline"
        weight={600}
        color="colorOnReadout"
        tabular
        style={styles.rightFigure}
      >
        {formatRateOfSpread(rateOfSpreadKmh)}
        <Unit text={t("speedUnit")} />
      </Text>
    </View>
  );
}

function RatingBadge({ rating }) {
  const styles = useStyles();
  const t = useStrings();
  const ratingName = t(`ratings.${rating}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t("ratingLabel", { rating: ratingName })}
      style={[styles.badge, { backgroundColor: ratingColors[rating] }]}
    >
      <Icon icon={Flame} size={18} color="colorOnAccent" />
      <Text variant="title" color="colorOnAccent" style={styles.badgeText}>
        {ratingName}
      </Text>
    </View>
  );
}

function Unit({ text }) {
  return (
    <Text
      variant="label"
      weight={500}
      color="colorOnReadout"
    >{` ${text}`}</Text>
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
    <View accessible style={styles.figure}>
      <Text variant="label" color="colorOnReadoutSecondary" align={align}>
        {label}
      </Text>
      <Text
        variant="display"
        color="colorOnReadout"
        tabular
        align={align}
        maxFontSizeMultiplier={1}
        style={{ fontSize }}
      >
        {value}
        {unit && <Unit text={unit} />}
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
  bar: {
    position: "absolute",
    top: 0,
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
    borderRadius: radii.lg,
  },
  blocked: { justifyContent: "center", alignItems: "center" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  figures: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  figure: { flexShrink: 1 },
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
