import { FREE_THEME_NAME } from "../../constants.js";
import bold from "./bold.js";
import classic from "./classic.js";
import minimal from "./minimal.js";
import modern from "./modern.js";

/**
 * A theme is a style sheet for the shared templates, plus the lengths in it that pagination needs:
 * - `fontWeights`: the weights of Inter to embed.
 * - `sideHeadingWidth`: the column left of the content; above 0, facts are rows and not columns.
 * - `letterhead.fixedHeight`: its height without the business's text and the facts' values.
 * - `letterhead.logoHeight`: the height that a logo adds.
 * - `letterhead.reservedWidth`: the width that the logo and the title take from the business's text.
 */
export const THEMES = { classic, modern, bold, minimal };

export const isThemeAvailable = (themeName, isPro) => isPro || themeName === FREE_THEME_NAME;

/** The stored default persists across a lapse of Pro, and applies again after a renewal. */
export const resolveDefaultTheme = ({ defaultTheme }, isPro) =>
  isThemeAvailable(defaultTheme, isPro) ? defaultTheme : FREE_THEME_NAME;
