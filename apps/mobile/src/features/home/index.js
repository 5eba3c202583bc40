export { ErrorScreen } from "./ErrorScreen.js";
export { HomeScreen } from "./HomeScreen.js";
export { NotFoundScreen } from "./NotFoundScreen.js";
export { RootLayout } from "./RootLayout.js";
export { receiveBackgroundFixes, startApp } from "./start-app.js";
export { SyncAndUploadsScreen } from "./SyncAndUploadsScreen.js";
