export { CalculatorScreen } from "./CalculatorScreen.js";
