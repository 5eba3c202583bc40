export {
  DirectionsButton,
  NavigateButton,
  NavigationButtons,
} from "./NavigationButtons.js";
