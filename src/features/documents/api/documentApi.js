import { z } from "zod";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import {
  consumeMonthlyQuota,
  createUpgradeError,
  readIsPro,
  readRemainingMonthlyQuota,
  requirePro,
} from "../../plan/api/quotas.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { FREE_THEME_NAME } from "../constants.js";
import buildPlaceholderContent from "../lib/content/buildPlaceholderContent.js";
import { isThemeAvailable, resolveDefaultTheme, THEMES } from "../lib/themes/index.js";
import {
  downscalePhotos,
  readGraphicUris,
  readPreviewFonts,
  readThumbnailUris,
} from "./documentAssets.js";
import { printContent } from "./printContent.js";
import readDocument from "./readDocument.js";

const themeNameSchema = z.enum(Object.keys(THEMES), "Pick a theme.");

const requireTheme = async (services, transaction, themeName) => {
  if (themeName !== FREE_THEME_NAME) await requirePro(services, transaction, "themes");
};

const buildPreview = async (services, { content, photos, reportCount = 0 }) => {
  const { database } = services;
  const [profile, isPro, remainingPdfCount, graphicUris, thumbnailUris, fonts] = await Promise.all([
    readProfile(database),
    readIsPro(services, database),
    readRemainingMonthlyQuota(services, database, "pdfs"),
    readGraphicUris(services, content),
    readThumbnailUris(services, photos),
    readPreviewFonts(services, content),
  ]);
  return {
    content,
    reportCount,
    imageUris: { ...graphicUris, ...thumbnailUris },
    fonts,
    defaultThemeName: resolveDefaultTheme(profile, isPro),
    isPro,
    remainingPdfCount,
  };
};

/**
 * A request is `{ type, id }`, where `type` is "report" (of a job), "invoice", "estimate" or
 * "statement". A statement's `id` is `{ clientId, period }`, and it consumes no quota.
 * With `hasReports`, an invoice is followed by the reports of its jobs, as one PDF.
 */
const documentApi = {
  /** Free in every theme. Resolves to null when the record is deleted. */
  getPreview: async (services, request) => {
    const source = await readDocument(services, request);
    return source && buildPreview(services, source);
  },

  getThemePreview: async (services) => {
    const profile = await readProfile(services.database);
    const content = buildPlaceholderContent(profile, services.clock.getNow());
    return buildPreview(services, { content, photos: [] });
  },

  /** Resolves to the reason why the plan rejects a PDF in `themeName`, or to null. */
  getUpgradeReason: async (services, themeName, type) => {
    const { database } = services;
    const remainingCount = await readRemainingMonthlyQuota(services, database, "pdfs");
    if (type !== "statement" && remainingCount === 0) return "pdfs";
    return isThemeAvailable(themeName, await readIsPro(services, database)) ? null : "themes";
  },

  /** Resolves to each part's URI. The quota is checked first, and consumed once, on success. */
  createPdf: async (services, request, { signal, onProgress = () => {} } = {}) => {
    const themeName = parseInput(themeNameSchema.default(FREE_THEME_NAME), request.themeName);
    const upgradeReason = await documentApi.getUpgradeReason(services, themeName, request.type);
    if (upgradeReason) throw createUpgradeError(upgradeReason);

    const source = await readDocument(services, request);
    const { content, photos } = requireRecord(source, request.type, request.id);
    const photoUris = await downscalePhotos(services, photos, { signal, onProgress });
    await onProgress(photos.length / (photos.length + 1), "Laying out the pages");
    const uris = await printContent(services, content, { themeName, photoUris, signal });

    await services.database.runTransaction(async (transaction) => {
      await requireTheme(services, transaction, themeName);
      if (request.type !== "statement") await consumeMonthlyQuota(services, transaction, "pdfs");
    });
    return uris;
  },

  setDefaultTheme: (services, themeName) =>
    services.database.runTransaction(async (transaction) => {
      const defaultTheme = parseInput(themeNameSchema, themeName);
      await requireTheme(services, transaction, defaultTheme);
      await updateProfileRow(transaction, { defaultTheme });
    }),
};

export default documentApi;
