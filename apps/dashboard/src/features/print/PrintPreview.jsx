import { panPrintView } from "@flankline/core/print";
import { Minus, Move, Plus, Scan, TriangleAlert } from "lucide-react";
import { useState } from "react";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  SkeletonRows,
  StatusLine,
} from "../../ui/index.js";
import { RequestError } from "../session/index.js";
import { PageSheet } from "./PageSheet.jsx";
import styles from "./Print.module.css";
import { useStrings } from "./strings.js";
import { usePageLayout } from "./use-page-layout.js";

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 4;

/** The page, with the controls that frame and magnify it. */
export function PrintPreview({
  options,
  fontsQuery,
  tracksError,
  onCentreChange,
  onFitItems,
}) {
  const t = useStrings();
  const [zoom, setZoom] = useState(1);
  const { layout, error } = usePageLayout(options);
  const hasFailed = Boolean(error ?? fontsQuery.error);

  return (
    <div className={styles.preview}>
      <div className={styles.toolbar}>
        <StatusLine icon={Move}>{t("dragHint")}</StatusLine>
        {options?.items.length > 0 && (
          <Card isFloating>
            <Button variant="text" icon={Scan} onClick={onFitItems}>
              {t("fitItems")}
            </Button>
          </Card>
        )}
        <Card isFloating className={styles.zoom}>
          <IconButton
            icon={Minus}
            label={t("zoomOut")}
            onClick={() => setZoom(Math.max(1, zoom - ZOOM_STEP))}
          />
          <Button variant="text" onClick={() => setZoom(1)}>
            {t("fitPage")}
          </Button>
          <IconButton
            icon={Plus}
            label={t("zoomIn")}
            onClick={() => setZoom(Math.min(MAX_ZOOM, zoom + ZOOM_STEP))}
          />
        </Card>
      </div>
      <div className={styles.stage}>
        {layout && (
          <PageSheet
            layout={layout}
            centre={options.centre}
            zoom={zoom}
            onPan={(offset) => onCentreChange(panPrintView(options, offset))}
          />
        )}
        {!layout && !hasFailed && <SkeletonRows />}
        {hasFailed && (
          <EmptyState
            icon={TriangleAlert}
            title={t("previewFailed.title")}
            action={
              <Button onClick={() => fontsQuery.refetch()}>
                {t("previewFailed.retry")}
              </Button>
            }
          >
            {t("previewFailed.message")}
          </EmptyState>
        )}
      </div>
      <div className={styles.notices}>
        <RequestError title={t("tracksFailed")} error={tracksError} />
        {layout?.warnings.map(({ code, count }) => (
          <Banner
            key={code}
            tone="warning"
            title={t(`exportWarning.${code}.title`, { count })}
          >
            {t(`exportWarning.${code}.message`)}
          </Banner>
        ))}
      </div>
    </div>
  );
}
