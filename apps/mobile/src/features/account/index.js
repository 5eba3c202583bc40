export { AccountScreen } from "./AccountScreen.js";
export { EmailPromptSheet } from "./EmailPromptSheet.js";
export { ProfileRows } from "./ProfileRows.js";
export { QueryStatus, useServerAction, useServerQuery } from "./server-data.js";
export { SignInRequired } from "./SignInRequired.js";
export { SignInScreen } from "./SignInScreen.js";
