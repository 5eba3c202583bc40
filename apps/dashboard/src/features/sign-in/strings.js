import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("signIn", {
  pageTitle: "Sign in · Flankline",
  productName: "Flankline",
  tagline: "One map for the whole fireground",
  summary:
    "Follow crews live, manage access, bring in GIS data and print the briefing map.",
  disclaimer: "Not affiliated with any fire agency.",
  email: {
    title: "Sign in",
    message: "Use the same email as on your phone. We will send you a code.",
    label: "Email",
    submit: "Send me a code",
    retryIn: "Try again in {{time}}",
    notSent: "Could not send code",
    invalid: "Enter an address like name@example.org",
  },
  code: {
    title: "Enter your code",
    message: "We sent 8 digits to {{email}}",
    label: "Code",
    submit: "Sign in",
    resend: "Send a new code",
    resendIn: "New code in {{time}}",
    changeEmail: "Change email",
    failed: "Could not sign in",
    errors: {
      invalid_request: "The code has 8 digits.",
      invalid_code: "That code is not right. Check the latest email.",
      code_expired: "That code no longer works. Ask for a new one.",
    },
  },
});
