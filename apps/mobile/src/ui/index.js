export { Badge } from "./Badge.js";
export { Banner } from "./Banner.js";
export { BottomSheet } from "./BottomSheet.js";
export { Button, ButtonRow } from "./Button.js";
export { ActionSheet, OptionSheet } from "./ChoiceSheets.js";
export { CODE_LENGTH, CodeInput } from "./CodeInput.js";
export { ConfirmSheet } from "./ConfirmSheet.js";
export { Dock, ReadoutValues } from "./Dock.js";
export { EmptyState } from "./EmptyState.js";
export { Icon } from "./Icon.js";
export { IconButton } from "./IconButton.js";
export { Avatar, IconTile } from "./IconTile.js";
export { Illustration, TerrainBackdrop } from "./Illustration.js";
export { Card, Divider, ListGroup, Section } from "./ListGroup.js";
export {
  CheckboxRow,
  ListRow,
  RadioRow,
  SwitchRow,
  ValueRow,
} from "./ListRow.js";
export { Logo } from "./Logo.js";
export { FilterChip, OptionTile } from "./OptionTile.js";
export { OpenSettingsButton, PermissionDenied } from "./PermissionDenied.js";
export { ProgressBar, ProgressSteps, Spinner } from "./Progress.js";
export { PromptSheet } from "./PromptSheet.js";
export { AppBar, Screen, useGoBack } from "./Screen.js";
export { SegmentedControl } from "./SegmentedControl.js";
export { Select, SelectButton } from "./Select.js";
export { Checkbox, Radio, Switch } from "./SelectionMarks.js";
export { Sheet } from "./Sheet.js";
export { SkeletonRows } from "./SkeletonRows.js";
export { Slider } from "./Slider.js";
export { SnackbarHost, useSnackbar } from "./Snackbar.js";
export { StatGroup } from "./StatGroup.js";
export { StatusLine, Subtitle } from "./StatusLine.js";
export { Stepper } from "./Stepper.js";
export { FontScaleLimit, Text } from "./Text.js";
export { TextField, TextInput } from "./TextField.js";
export {
  CONTENT_COLUMN,
  createThemedStyles,
  ThemeProvider,
  useTheme,
} from "./theme.js";
export { ToolButton, ToolRow } from "./ToolButton.js";
export { Touchable } from "./Touchable.js";
export { FONT_ASSETS, getFontStyle } from "./typography.js";
export { useAction } from "./use-action.js";
export { useBackHandler } from "./use-back-handler.js";
export { useIsLargeText } from "./use-is-large-text.js";
export { ZoomableImage } from "./ZoomableImage.js";
