import { useState } from "react";
import { Outlet } from "react-router";
import { Logo, Text } from "../../ui/index.js";
import { useUser } from "../session/index.js";
import { CodeForm } from "./CodeForm.jsx";
import { ContourArt } from "./ContourArt.jsx";
import { EmailForm } from "./EmailForm.jsx";
import styles from "./SignInPage.module.css";
import { useStrings } from "./strings.js";
import { useCodeRequest } from "./use-code-request.js";

function SignInPage() {
  const t = useStrings();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useCodeRequest(() => setIsCodeSent(true));

  return (
    <div className={styles.page}>
      <title>{t("pageTitle")}</title>
      <header className={styles.brand}>
        <ContourArt />
        <p className={styles.productName}>
          <Logo size={44} />
          {t("productName")}
        </p>
        <p className={styles.tagline}>{t("tagline")}</p>
        <p className={styles.summary}>{t("summary")}</p>
      </header>
      <main className={styles.main}>
        {isCodeSent ? (
          <CodeForm
            email={email}
            codeRequest={codeRequest}
            onChangeEmail={() => setIsCodeSent(false)}
          />
        ) : (
          <EmailForm
            email={email}
            codeRequest={codeRequest}
            onEmailChange={setEmail}
          />
        )}
        <Text variant="label" tone="secondary">
          {t("disclaimer")}
        </Text>
      </main>
    </div>
  );
}

/** Shows sign-in in place of any page, so that the page's URL survives it. */
export function SignInGuard() {
  return useUser() ? <Outlet /> : <SignInPage />;
}
