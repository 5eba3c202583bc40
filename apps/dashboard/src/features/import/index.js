export { ImportPage } from "./ImportPage.jsx";
