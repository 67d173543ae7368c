import { AppText, ListRow, RowGroup, Section } from "../../../components/index.js";

const SOURCES = [
  {
    icon: "phone-portrait",
    title: "Phone contacts",
    subtitle: "In Contacts, export or share them as a vCard (.vcf) and save the file.",
  },
  {
    icon: "mail",
    title: "Google Contacts or Outlook",
    subtitle: "Export your contacts as CSV or vCard.",
  },
  {
    icon: "briefcase",
    title: "Another invoicing app",
    subtitle: "Export your customers from Jobber, Housecall Pro, Square, QuickBooks or the like.",
  },
  {
    icon: "grid",
    title: "Your own spreadsheet",
    subtitle: "An Excel workbook (.xlsx) or a CSV. The columns can be in any order.",
  },
];

const ImportInstructions = () => (
  <Section title="Where are your clients now?">
    <RowGroup>
      {SOURCES.map((source) => (
        <ListRow key={source.title} {...source} />
      ))}
    </RowGroup>
    <AppText variant="secondary" color="textMuted" isCentered>
      You'll check the list before anyone is added.
    </AppText>
  </Section>
);

export default ImportInstructions;
