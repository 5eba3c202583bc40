export { TeamDialog } from "./TeamDialog.jsx";
