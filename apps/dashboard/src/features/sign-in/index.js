export { SignInGuard } from "./SignInPage.jsx";
