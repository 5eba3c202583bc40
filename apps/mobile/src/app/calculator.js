export { CalculatorScreen as default } from "../features/calculator/index.js";
