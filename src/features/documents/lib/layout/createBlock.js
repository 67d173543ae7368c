import Mustache from "mustache";

/** An unsplittable piece of a page. `height` must be at least its rendered height in pixels. */
const createBlock = (template, view, height) => ({ html: Mustache.render(template, view), height });

export default createBlock;
