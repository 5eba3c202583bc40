import { radii, spacing } from "@flankline/core/design";
import { useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { useInstance, useServices } from "../../runtime/index.js";
import {
  Badge,
  createThemedStyles,
  Icon,
  Text,
  Touchable,
} from "../../ui/index.js";
import { getApiClient, usePlan } from "../session/index.js";
import { useStrings } from "./strings.js";

// The banner does not scroll, so it must leave the height to the list.
const MAX_FONT_SCALE = 1.3;

/** The server's house ad, for the foot of a list screen. Pro users see nothing. */
export function AdBanner() {
  const styles = useStyles();
  const t = useStrings();
  const router = useRouter();
  const { linking } = useServices();
  const apiClient = useInstance(getApiClient);
  const { isPro } = usePlan();
  const { data } = useQuery({
    queryKey: ["houseAd"],
    queryFn: () => apiClient.getHouseAd(),
    enabled: !isPro,
  });
  if (isPro) return null;

  const { title, body, url } = data ?? {
    title: t("ad.title"),
    body: t("ad.body"),
  };

  return (
    <Touchable
      role="link"
      style={styles.banner}
      onPress={() =>
        url ? linking.openUrl(url) : router.push("/subscription")
      }
    >
      <Badge tone="accent" label={t("ad.label")} />
      <View style={styles.text}>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          weight={400}
          color="colorTextSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {body}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="colorTextSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.md,
    backgroundColor: theme.colorSurfaceMuted,
  },
  text: { flex: 1 },
}));
