export { DirectionsSheet } from "./DirectionsSheet.js";
export {
  DirectionsButton,
  NavigateButton,
  NavigationButtons,
} from "./NavigationButtons.js";
