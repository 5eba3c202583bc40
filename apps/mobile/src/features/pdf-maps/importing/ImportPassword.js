import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Button,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Text,
  TextField,
} from "../../../ui/index.js";
import { useStrings } from "../strings.js";

/** Asks for the password of an encrypted PDF. `onUnlock` resolves to false if it is wrong. */
export function ImportPassword({
  state: { fileName, fileSizeBytes },
  onUnlock,
}) {
  const t = useStrings();
  const [isShown, setIsShown] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: "" },
  });
  const { field, fieldState } = useController({
    control,
    name: "password",
    rules: { required: t("password.missing") },
  });

  const submitPassword = handleSubmit(async ({ password }) => {
    const isUnlocked = await onUnlock(password);
    if (!isUnlocked) setError("password", { message: t("password.wrong") });
  });

  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <Button
          icon={LockOpen}
          label={t("password.unlock")}
          busy={formState.isSubmitting}
          onPress={submitPassword}
        />
      }
    >
      <Text role="heading" variant="headline">
        {t("password.title")}
      </Text>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        secureTextEntry={!isShown}
        label={t("password.label")}
        hint={t("password.hint")}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={formState.isSubmitting ? undefined : submitPassword}
        trailing={
          <IconButton
            icon={isShown ? EyeOff : Eye}
            label={t(isShown ? "password.hide" : "password.show")}
            onPress={() => setIsShown(!isShown)}
            style={styles.toggle}
          />
        }
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Lock} />}
          title={fileName}
          subtitle={formatByteSize(fileSizeBytes)}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});
