import Check from "lucide-react-native/icons/check";
import { useController, useForm } from "react-hook-form";
import { BottomSheet } from "./BottomSheet.js";
import { Button } from "./Button.js";
import { useStrings } from "./strings.js";
import { TextField } from "./TextField.js";

/**
 * Asks for one line of text and passes it, trimmed, to `onSubmit`. It closes when that resolves;
 * a rejection keeps the text and shows the message from `describeError`. Other props go to the field.
 */
export function PromptSheet({
  title,
  subtitle,
  initialValue = "",
  optional,
  validate,
  submitLabel,
  submitIcon = Check,
  describeError,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}) {
  const t = useStrings();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialValue },
  });
  const { field, fieldState } = useController({
    control,
    name: "text",
    rules: {
      validate:
        validate ?? ((text) => optional || text.trim() !== "" || t("required")),
    },
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text.trim());
      onClose();
    } catch (error) {
      setError("text", { message: describeError?.(error) ?? t("saveFailed") });
    }
  });

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button
          icon={submitIcon}
          label={submitLabel ?? t("save")}
          busy={formState.isSubmitting}
          onPress={submitText}
        />
      }
    >
      <TextField
        autoFocus
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitText}
        error={fieldState.error?.message}
        {...fieldProps}
      />
      {children}
    </BottomSheet>
  );
}
