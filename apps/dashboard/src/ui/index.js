export { applyTheme, FONT_FAMILY } from "./apply-theme.js";
export { Button, IconButton } from "./Button.jsx";
export { CODE_LENGTH, CodeInput } from "./CodeInput.jsx";
export { Dialog, DialogActions } from "./Dialog.jsx";
export {
  Badge,
  Banner,
  EmptyState,
  ProgressBar,
  SkeletonRows,
} from "./Feedback.jsx";
export { FieldLabel, Select, TextField } from "./Field.jsx";
export { Illustration } from "./Illustration.jsx";
export {
  Card,
  PageHeader,
  Row,
  Sidebar,
  SidebarLayout,
  Stack,
} from "./Layout.jsx";
export { IconTile, ListRow } from "./ListRow.jsx";
export { Logo } from "./Logo.jsx";
export { Menu } from "./Menu.jsx";
export { SegmentedControl } from "./SegmentedControl.jsx";
export { SnackbarProvider, useCopyText, useSnackbar } from "./Snackbar.jsx";
export { buildSvgUrl } from "./svg-url.js";
export { StatusLine, Text } from "./Text.jsx";
export { TitleBar } from "./TitleBar.jsx";
export { Checkbox, Radio, Switch } from "./Toggle.jsx";
export { VirtualList } from "./VirtualList.jsx";
export { FONT_FILE_URLS } from "./font-files.js";
