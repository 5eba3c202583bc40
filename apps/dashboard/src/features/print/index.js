export { PrintPage } from "./PrintPage.jsx";
