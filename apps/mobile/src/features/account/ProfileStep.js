import Check from "lucide-react-native/icons/check";
import { useController, useForm } from "react-hook-form";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  Button,
  Icon,
  ListGroup,
  RadioRow,
  Screen,
  Section,
  Text,
  TextField,
  useAction,
} from "../../ui/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { getSession, useSession } from "../session/index.js";
import { MAX_PROFILE_LENGTHS, VEHICLE_OPTIONS } from "./profile-fields.js";
import { useStrings } from "./strings.js";

function ProfileTextField({ control, name, validate, ...fieldProps }) {
  const t = useStrings();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });

  return (
    <TextField
      label={t(`profile.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      maxLength={MAX_PROFILE_LENGTHS[name]}
      autoCapitalize="words"
      onChangeText={field.onChange}
      {...fieldProps}
    />
  );
}

function VehicleField({ control }) {
  const t = useStrings();
  const { field } = useController({ control, name: "vehicleType" });

  return (
    <Section title={t("profile.vehicle")}>
      <ListGroup>
        {VEHICLE_OPTIONS.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            selected={value === field.value}
            trailing={<Icon icon={VEHICLE_ICONS[value]} />}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Asks a new account for its name, callsign and vehicle. Closing the screen skips it. */
export function ProfileStep({ onDone }) {
  const t = useStrings();
  const session = useInstance(getSession);
  const { displayName, vehicleType } = useSession().user;
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName, callsign: "", vehicleType },
  });

  const { runAction, isRunning, error } = useAction(async (fields) => {
    await session.updateProfile({
      displayName: fields.displayName.trim(),
      callsign: fields.callsign.trim() || null,
      vehicleType: fields.vehicleType,
    });
    onDone();
  });

  return (
    <Screen
      surface
      closeIcon
      title={t("profile.title")}
      footer={
        <>
          {error && <Banner title={describeMapDataError(error)} />}
          <Button
            icon={Check}
            label={t("profile.done")}
            busy={isRunning}
            onPress={handleSubmit(runAction)}
          />
        </>
      }
    >
      <Text color="colorTextSecondary">{t("profile.message")}</Text>
      <ProfileTextField
        control={control}
        name="displayName"
        autoComplete="name"
        selectTextOnFocus
        validate={(text) => text.trim() !== "" || t("profile.nameRequired")}
      />
      <ProfileTextField
        control={control}
        name="callsign"
        autoCorrect={false}
        hint={t("profile.callsignHint")}
      />
      <VehicleField control={control} />
    </Screen>
  );
}
