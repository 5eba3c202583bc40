export { MapsPage } from "./MapsPage.jsx";
