export { PeoplePage } from "./PeoplePage.jsx";
