export { ViewerPage } from "./ViewerPage.jsx";
