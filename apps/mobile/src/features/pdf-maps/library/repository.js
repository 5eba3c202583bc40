/**
 * @typedef {object} PdfMap One map frame of one page of an imported PDF.
 * @property {string} id
 * @property {string} name
 * @property {string} fingerprint Of the PDF's bytes.
 * @property {string} fileName
 * @property {number} fileSizeBytes
 * @property {number} pageCount
 * @property {object} page The page's index and geometry.
 * @property {object} viewport The frame's georeferencing.
 * @property {boolean} hasThumbnail
 * @property {"overview" | "full" | null} detail The finished tiles; null until the overview exists.
 * @property {"overview" | "full" | null} croppedDetail The detail that has edge tiles.
 * @property {number | null} maxZoom
 * @property {number} tilesSizeBytes
 * @property {{ detail: string, queuedAt: number, progress: number, totalTileCount?: number, checkpoint?: number } | null} conversion
 * @property {boolean} isVisible
 * @property {boolean} hasMargins
 * @property {number} opacity
 * @property {number} createdAt
 * @property {number} openedAt The latest is drawn on top.
 */

const SELECT_SQL = `
  SELECT id, name, fingerprint, file_name AS fileName, file_size_bytes AS fileSizeBytes,
    page_count AS pageCount, page, viewport, has_thumbnail AS hasThumbnail, detail,
    max_zoom AS maxZoom, tiles_size_bytes AS tilesSizeBytes, conversion, is_visible AS isVisible,
    cropped_detail AS croppedDetail, has_margins AS hasMargins,
    opacity, created_at AS createdAt, opened_at AS openedAt
  FROM pdf_maps ORDER BY rowid`;

const CHANGING_COLUMNS = `name, has_thumbnail, detail, max_zoom, tiles_size_bytes, conversion,
  is_visible, has_margins, opacity, opened_at, cropped_detail`;

function listChangingValues(pdfMap) {
  return [
    pdfMap.name,
    Number(pdfMap.hasThumbnail),
    pdfMap.detail,
    pdfMap.maxZoom,
    pdfMap.tilesSizeBytes,
    JSON.stringify(pdfMap.conversion),
    Number(pdfMap.isVisible),
    Number(pdfMap.hasMargins),
    pdfMap.opacity,
    pdfMap.openedAt,
    pdfMap.croppedDetail,
  ];
}

/** @returns {Promise<PdfMap[]>} In the order of import. */
export async function selectPdfMaps(database) {
  const rows = await database.all(SELECT_SQL);
  return rows.map((row) => ({
    ...row,
    page: JSON.parse(row.page),
    viewport: JSON.parse(row.viewport),
    conversion: JSON.parse(row.conversion),
    hasThumbnail: Boolean(row.hasThumbnail),
    isVisible: Boolean(row.isVisible),
    hasMargins: Boolean(row.hasMargins),
  }));
}

/** Inserts all of `pdfMaps` or none. */
export async function insertPdfMaps(database, pdfMaps) {
  await database.transaction(async (transaction) => {
    for (const pdfMap of pdfMaps) {
      const {
        id,
        fingerprint,
        fileName,
        fileSizeBytes,
        pageCount,
        page,
        viewport,
        createdAt,
      } = pdfMap;
      await transaction.run(
        `INSERT INTO pdf_maps (id, fingerprint, file_name, file_size_bytes, page_count, page, viewport,
           created_at, ${CHANGING_COLUMNS})
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          id,
          fingerprint,
          fileName,
          fileSizeBytes,
          pageCount,
          JSON.stringify(page),
          JSON.stringify(viewport),
          createdAt,
          ...listChangingValues(pdfMap),
        ],
      );
    }
  });
}

/** Writes the fields of `pdfMap` that can change after import. */
export async function updatePdfMapRow(database, pdfMap) {
  await database.run(
    `UPDATE pdf_maps SET (${CHANGING_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`,
    [...listChangingValues(pdfMap), pdfMap.id],
  );
}

/** Deletes a sheet's row. */
export async function deletePdfMapRow(database, id) {
  await database.run("DELETE FROM pdf_maps WHERE id = ?", [id]);
}
