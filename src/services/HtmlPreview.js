// PENDING
const HtmlPreview = () => null;

export default HtmlPreview;
