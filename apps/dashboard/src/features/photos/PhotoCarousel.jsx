import { ChevronLeft, ChevronRight } from "lucide-react";
import { useState } from "react";
import { Dialog, IconButton } from "../../ui/index.js";
import { PhotoImage, usePhotoUrl } from "./PhotoImage.jsx";
import styles from "./Photos.module.css";
import { useStrings } from "./strings.js";

function FullPhotoDialog({ photo, onClose }) {
  const t = useStrings();

  return (
    <Dialog isWide title={t("untitled")} onClose={onClose}>
      <img
        className={styles.fullImage}
        src={usePhotoUrl(photo)}
        alt={photo.note}
      />
    </Dialog>
  );
}

/** One or more photos at the top of a panel. A click shows one in full. */
export function PhotoCarousel({ photos }) {
  const t = useStrings();
  const [index, setIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const count = photos.length;
  const photo = photos[index % count];

  return (
    <div className={styles.carousel}>
      <button
        type="button"
        className={styles.enlargeButton}
        title={t("enlarge")}
        disabled={!photo.isUploaded}
        onClick={() => setIsEnlarged(true)}
      >
        <PhotoImage photo={photo} />
      </button>
      {count > 1 && (
        <div className={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t("previous")}
            onClick={() => setIndex(index + count - 1)}
          />
          {t("counter", { number: (index % count) + 1, count })}
          <IconButton
            icon={ChevronRight}
            label={t("next")}
            onClick={() => setIndex(index + 1)}
          />
        </div>
      )}
      {isEnlarged && (
        <FullPhotoDialog photo={photo} onClose={() => setIsEnlarged(false)} />
      )}
    </div>
  );
}
