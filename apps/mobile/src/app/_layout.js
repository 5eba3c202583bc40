export {
  ErrorScreen as ErrorBoundary,
  RootLayout as default,
} from "../features/home/index.js";

/** Puts the map under any screen that a link opens from a cold start. */
export const unstable_settings = { anchor: "index" };
