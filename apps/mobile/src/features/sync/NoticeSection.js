import { spacing } from "@flankline/core/design";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  Card,
  Icon,
  Section,
  Text,
  useAction,
} from "../../ui/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import {
  describeNotices,
  getNoticeContext,
  groupNotices,
} from "./edit-descriptions.js";
import { useStrings } from "./strings.js";

function NoticeCard({ notices }) {
  const t = useStrings();
  const mapData = useMapData();
  const { runAction, error } = useAction(() => mapData.dismissNotices(notices));

  const sentences = [describeNotices(notices, "message")];
  if (notices[0].unsentEdit)
    sentences.push(
      t("notices.kept", {
        count: notices.length,
        context: getNoticeContext(notices[0]),
      }),
    );

  return (
    <Card padded>
      <View style={styles.body}>
        <Icon icon={Info} size={22} />
        <View style={styles.text}>
          <Text weight={500}>{describeNotices(notices, "title")}</Text>
          <Text variant="label" color="colorTextSecondary">
            {sentences.join(" ")}
          </Text>
        </View>
      </View>
      {error && <Banner title={describeMapDataError(error)} />}
      <Button
        small
        variant="secondary"
        label={t("notices.dismiss")}
        onPress={runAction}
      />
    </Card>
  );
}

/** Explains each change that sync did not apply, until the user dismisses it. */
export function NoticeSection({ notices }) {
  const t = useStrings();

  return (
    <Section title={t("notices.title")}>
      {groupNotices(notices).map((group) => (
        <NoticeCard key={group[0].id} notices={group} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
