export { MeasurePanel } from "./MeasurePanel.jsx";
