import { useState } from "react";
import { useGoBack } from "../../ui/index.js";
import { useSession } from "../session/index.js";
import { CodeStep } from "./CodeStep.js";
import { parseEmailAddress } from "./email-address.js";
import { EmailStep } from "./EmailStep.js";
import { ProfileStep } from "./ProfileStep.js";
import { useCodeRequest } from "./use-code-request.js";

/** Email, code and, for a new account, profile. It then returns to the screen that opened it. */
export function SignInScreen() {
  const goBack = useGoBack();
  const { user } = useSession();
  const [step, setStep] = useState("email");
  const [emailText, setEmailText] = useState(user?.email ?? "");
  const codeRequest = useCodeRequest(() => setStep("code"));

  if (step === "profile") return <ProfileStep onDone={goBack} />;

  if (step === "code") {
    return (
      <CodeStep
        email={parseEmailAddress(emailText)}
        codeRequest={codeRequest}
        onBack={() => setStep("email")}
        onSkip={goBack}
        onSignedIn={({ isNewUser }) =>
          isNewUser ? setStep("profile") : goBack()
        }
      />
    );
  }

  return (
    <EmailStep
      emailText={emailText}
      onChangeText={setEmailText}
      codeRequest={codeRequest}
      onEnterCode={() => setStep("code")}
      onSkip={goBack}
    />
  );
}
