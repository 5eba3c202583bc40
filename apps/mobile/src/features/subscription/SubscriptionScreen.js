import { darkColors, spacing } from "@flankline/core/design";
import { formatDate } from "@flankline/core/units";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useInstance, useServices } from "../../runtime/index.js";
import {
  Banner,
  Button,
  ButtonRow,
  CONTENT_COLUMN,
  createThemedStyles,
  FontScaleLimit,
  Spinner,
  Text,
  ThemeProvider,
  useAction,
  useGoBack,
} from "../../ui/index.js";
import { getSession, usePlan, useSession } from "../session/index.js";
import { PlanTable } from "./PlanTable.js";
import { useStrings } from "./strings.js";
import {
  SubscriptionAppBar,
  SubscriptionHeader,
} from "./SubscriptionHeader.js";

/** The plans, with purchase and restore. The `reason` parameter names what led here. */
export function SubscriptionScreen() {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const { reason } = useLocalSearchParams();
  const { billing } = useServices();
  const session = useInstance(getSession);
  const { isPro } = usePlan();
  const [wasPro] = useState(isPro);
  const hasUpgraded = isPro && !wasPro;
  const reasonText = hasUpgraded
    ? ""
    : t(`reasons.${reason}`, { defaultValue: "" });
  const plansQuery = useQuery({
    queryKey: ["storePlans"],
    queryFn: () => billing.getPlans(),
  });
  const storePlan = plansQuery.data?.[0];
  const { runAction, isRunning, error } = useAction((callStore) => callStore());

  return (
    <View style={styles.screen}>
      <View style={styles.body}>
        <ThemeProvider themeName="dark">
          <SubscriptionAppBar
            onRestore={
              storePlan && !isPro && (() => runAction(session.restorePurchases))
            }
          />
        </ThemeProvider>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <ThemeProvider themeName="dark">
            <SubscriptionHeader reasonText={reasonText} />
          </ThemeProvider>
          <View style={styles.surface}>
            <View style={styles.table}>
              <PlanTable />
            </View>
          </View>
        </ScrollView>
      </View>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <FontScaleLimit>
          {error && error.code !== "purchase_cancelled" && (
            <Banner
              title={t("failed")}
              message={t([`errors.${error.code}`, "errors.unknown"])}
            />
          )}
          {isPro && <ActivePlan />}
          {!isPro && storePlan && (
            <Offer
              storePlan={storePlan}
              isBusy={isRunning}
              onPurchase={() =>
                runAction(() => session.purchasePlan(storePlan.id))
              }
            />
          )}
          {!isPro && !storePlan && <StoreStatus plansQuery={plansQuery} />}
        </FontScaleLimit>
      </View>
    </View>
  );
}

/** Says why there is no offer. */
function StoreStatus({ plansQuery }) {
  const t = useStrings();

  if (plansQuery.isPending) return <Spinner />;
  if (plansQuery.isError && plansQuery.error.code !== "billing_unavailable") {
    return (
      <Banner
        title={t("unreachable")}
        message={t("unreachableMessage")}
        action={{ label: t("retry"), onPress: () => plansQuery.refetch() }}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon={Info}
      title={t("unavailable")}
      message={t("unavailableMessage")}
    />
  );
}

function ActivePlan() {
  const t = useStrings();
  const goBack = useGoBack();
  const { clock } = useServices();
  const expiresAt = useSession().user?.planExpiresAt;

  return (
    <>
      <Banner
        tone="success"
        icon={BadgeCheck}
        title={t("active")}
        message={
          expiresAt > clock.now() &&
          t("activeUntil", { date: formatDate(expiresAt, clock.now()) })
        }
      />
      <Button label={t("continue")} onPress={goBack} />
    </>
  );
}

function Offer({ storePlan, isBusy, onPurchase }) {
  const t = useStrings();
  const { config, linking } = useServices();

  return (
    <>
      <Button
        label={t("subscribe", { price: storePlan.priceText })}
        busy={isBusy}
        onPress={onPurchase}
      />
      <Text variant="label" color="colorTextSecondary" align="center">
        {t("renewal")}
      </Text>
      <ButtonRow>
        {Boolean(config.termsUrl) && (
          <Button
            small
            grow
            variant="text"
            label={t("terms")}
            onPress={() => linking.openUrl(config.termsUrl)}
          />
        )}
        {Boolean(config.privacyUrl) && (
          <Button
            small
            grow
            variant="text"
            label={t("privacy")}
            onPress={() => linking.openUrl(config.privacyUrl)}
          />
        )}
      </ButtonRow>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorSurface },
  body: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: darkColors.colorSurface,
  },
  content: { flexGrow: 1 },
  surface: { flexGrow: 1, backgroundColor: theme.colorSurface },
  table: {
    ...CONTENT_COLUMN,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.sm,
  },
}));
