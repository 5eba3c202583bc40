export { RequestDialog } from "./RequestDialog.jsx";
export { RequestError, useErrorMessage } from "./RequestError.jsx";
export {
  endSession,
  saveProfile,
  SessionProvider,
  startSession,
  useApiClient,
  useUser,
} from "./SessionProvider.jsx";
