export { CompassScreen as default } from "../features/compass/index.js";
