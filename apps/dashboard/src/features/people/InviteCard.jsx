import { lightColors } from "@flankline/core/design";
import { formatInviteCode } from "@flankline/core/people";
import { Link } from "lucide-react";
import { QRCodeSVG } from "qrcode.react";
import { createPortal } from "react-dom";
import { Button, Logo, useCopyText } from "../../ui/index.js";
import styles from "./InviteCard.module.css";
import { useStrings } from "./strings.js";

function InviteQrCode({ url }) {
  const t = useStrings();
  return (
    <QRCodeSVG
      value={url}
      level="M"
      marginSize={4}
      fgColor={lightColors.colorText}
      title={t("invite.qrCode")}
      className={styles.qrCode}
    />
  );
}

/** The invite as a QR code, a code and a link. Printing the page prints it as a poster. */
export function InviteCard({ invite, mapName, expiryText }) {
  const t = useStrings();
  const copyText = useCopyText();

  const poster = (
    <div className={styles.poster}>
      <Logo size={56} />
      <h1>{mapName}</h1>
      <InviteQrCode url={invite.url} />
      <p>{t("invite.sheet.instructions")}</p>
      <strong>{formatInviteCode(invite.code)}</strong>
      <p>{t("invite.sheet.validity", { time: expiryText })}</p>
    </div>
  );

  return (
    <div className={styles.card}>
      <InviteQrCode url={invite.url} />
      <dl>
        <dt>{t("invite.code")}</dt>
        <dd>{formatInviteCode(invite.code)}</dd>
      </dl>
      <Button
        variant="accent"
        size="large"
        icon={Link}
        onClick={() => copyText(invite.url)}
      >
        {t("invite.copy")}
      </Button>
      {createPortal(poster, document.body)}
    </div>
  );
}
