import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("account", {
  appName: "Flankline",
  tagline: "One map for the whole fireground",
  notAffiliated: "Not affiliated with any fire agency.",
  signIn: "Sign in",
  signInFirst: "Sign in first",
  signInAgain: "Sign in again",
  sessionEnded: "Your session has ended",
  sessionEndedMessage: "Your edits are saved, and send once you sign in.",
  query: {
    offline: "Unavailable offline",
    offlineMessage: "This updates by itself when signal returns.",
    failed: "Could not load this",
  },
  skipSignIn: "Continue without signing in",
  privateMapsWork: "Private maps work without an account.",
  email: {
    title: "Sign in to share maps",
    label: "Email",
    placeholder: "name@example.org",
    invalid: "Enter a full email address, like name@example.org.",
    send: "Send me a code",
    retryIn: "Try again in {{time}}",
    haveCode: "I already have a code",
    failed: "Could not send code",
    reasons: {
      network_error: "The server could not be reached. Check your signal.",
      rate_limited: "Too many codes were requested. Wait, then try again.",
      invalid_request: "Check the email address.",
      unknown: "The problem is on our side, not yours.",
    },
  },
  code: {
    title: "Enter your code",
    label: "Sign-in code",
    sentTo: "We sent 8 digits to ",
    resendIn: "You can ask for a new code in {{time}}",
    resend: "Send a new code",
    retry: "Try again",
    errors: {
      invalid_code:
        "That code is not right. Check it against the newest email.",
      code_expired: "That code no longer works. Ask for a new one.",
    },
  },
  profile: {
    title: "How your crew sees you",
    message:
      "Your callsign and vehicle appear on shared maps. You can change them later.",
    done: "Continue",
    section: "Profile",
    displayName: "Name",
    nameRequired: "Enter your name.",
    callsign: "Callsign",
    callsignHint: "As you are called on the radio, like Ridge 1.",
    notSet: "Not set",
    vehicle: "Vehicle",
  },
  account: {
    title: "Account",
    signInReason:
      "An account lets you share maps and positions with your crew.",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage:
      "Shared maps are hidden and position sharing stops. Private maps stay. Unsent edits are kept, and send when you sign in again.",
    staySignedIn: "Stay signed in",
    delete: "Delete account",
    deleteTitle: "Delete your account?",
    deleteMessage:
      "The account of {{email}} is deleted for good, with your positions, unsent edits and the shared maps that only you use.\n\nMaps and teams with other people pass to them.\n\nIt does not cancel a subscription. Do that in your app store.",
    deleteConfirm: "Delete my account",
    keep: "Keep it",
  },
});
