export { SignInGate } from "./SignInPage.jsx";
