import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import { useServices } from "../../runtime/index.js";
import {
  Banner,
  Button,
  Icon,
  ListGroup,
  ListRow,
  Logo,
  Screen,
  Section,
  Subtitle,
} from "../../ui/index.js";
import { CREDITS } from "./credits.js";
import { useStrings } from "./strings.js";

/** The version, the limits of use, and third-party credits. */
export function AboutScreen() {
  const t = useStrings();
  const { config, linking } = useServices();

  return (
    <Screen title={t("about.title")}>
      <ListRow
        leading={<Logo />}
        title={t("about.appName")}
        subtitle={t("about.version", { version: config.version })}
      />
      <Banner
        tone="neutral"
        icon={Info}
        title={t("about.cautionTitle")}
        message={t("about.caution")}
      />
      {Boolean(config.termsUrl) && (
        <Button
          variant="outline"
          label={t("about.terms")}
          onPress={() => linking.openUrl(config.termsUrl)}
        />
      )}
      {Boolean(config.privacyUrl) && (
        <Button
          variant="outline"
          label={t("about.privacy")}
          onPress={() => linking.openUrl(config.privacyUrl)}
        />
      )}
      <Section title={t("about.libraries")}>
        <ListGroup>
          {CREDITS.map(({ name, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              role="link"
              subtitle={licence}
              trailing={
                <Icon
                  icon={ExternalLink}
                  size={20}
                  color="colorTextSecondary"
                />
              }
              onPress={() => linking.openUrl(url)}
            />
          ))}
        </ListGroup>
        <Subtitle>{t("about.attribution")}</Subtitle>
      </Section>
    </Screen>
  );
}
