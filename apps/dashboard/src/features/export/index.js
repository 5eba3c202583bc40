export { ExportButton } from "./ExportButton.jsx";
