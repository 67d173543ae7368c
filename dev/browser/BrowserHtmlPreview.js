// PENDING
const BrowserHtmlPreview = () => null;

export default BrowserHtmlPreview;
