import { radii, spacing } from "@flankline/core/design";
import { Children, createContext, Fragment } from "react";
import { View } from "react-native";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";

/** The horizontal padding of rows: none on a plain surface, some inside a card. */
export const RowInsetContext = createContext(0);

/** A bordered surface. `padded` insets its content; `floating` raises it over the map. */
export function Card({ padded, floating, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        floating ? styles.floating : styles.flat,
        padded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

/** A one-point rule. */
export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Rows with dividers between them, in a card unless `plain`. */
export function ListGroup({ plain, style, children }) {
  const Container = plain ? View : Card;

  return (
    <RowInsetContext value={plain ? 0 : 14}>
      <Container style={style}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Container>
    </RowInsetContext>
  );
}

/** Content under a small heading, with optional `detail` text at the heading's right. */
export function Section({ title, detail, children }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="label"
          weight={500}
          color="colorTextSecondary"
        >
          {title}
        </Text>
        {Boolean(detail) && (
          <Text
            variant="label"
            color="colorTextSecondary"
            numberOfLines={2}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { backgroundColor: theme.colorSurface, borderRadius: radii.lg },
  flat: { borderWidth: 1, borderColor: theme.colorBorder, overflow: "hidden" },
  floating: theme.elevationFloating,
  padded: { padding: 14, gap: spacing.md },
  divider: { height: 1, backgroundColor: theme.colorBorder },
  section: { gap: spacing.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  detail: { flexShrink: 1 },
}));
