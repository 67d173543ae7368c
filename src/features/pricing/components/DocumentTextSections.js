import { AppText, Card, Section } from "../../../components/index.js";
import { listDocumentTexts } from "../lib/documentTexts.js";

/** The notes and terms of an invoice or estimate. */
const DocumentTextSections = ({ document }) =>
  listDocumentTexts(document).map(({ heading, text }) => (
    <Section key={heading} title={heading}>
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </Section>
  ));

export default DocumentTextSections;
