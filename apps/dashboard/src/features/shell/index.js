export { AppFrame } from "./AppFrame.jsx";
export { ErrorPage, NotFoundPage } from "./ErrorPages.jsx";
export { MapLayout } from "./MapLayout.jsx";
