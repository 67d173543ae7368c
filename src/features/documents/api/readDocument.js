import invoiceApi from "../../invoices/api/invoiceApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import photoApi from "../../photos/api/photoApi.js";
import { flattenPhotos } from "../../photos/lib/groupPhotos.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import problemApi from "../../problems/api/problemApi.js";
import { readProfile } from "../../profile/api/profileRows.js";
import signOffApi from "../../signOff/api/signOffApi.js";
import statementApi from "../../statements/api/statementApi.js";
import buildEstimateContent from "../lib/content/buildEstimateContent.js";
import buildInvoiceContent from "../lib/content/buildInvoiceContent.js";
import buildReportContent from "../lib/content/buildReportContent.js";
import buildStatementContent from "../lib/content/buildStatementContent.js";

const readReport = async (services, jobId) => {
  const [job, photos, problems, signOffs] = await Promise.all([
    jobApi.getJob(services, jobId),
    photoApi.listJobPhotos(services, jobId),
    problemApi.listProblems(services, jobId),
    signOffApi.getSignOffs(services, jobId),
  ]);
  if (!job) return null;
  const { parties, logoFile } = await readCurrentParties(services.database, job.clientId);
  return {
    content: buildReportContent({ job, photos, problems, signOffs, parties, logoFile }),
    photos: flattenPhotos(photos),
    pairs: photos.pairs,
  };
};

// `reportCount` counts the reports that the invoice can carry, whether or not it does.
const readInvoice = async (services, id, hasReports) => {
  const invoice = await invoiceApi.getInvoice(services, id);
  if (!invoice) return null;
  const profile = await readProfile(services.database);
  const jobs = await services.database.getAll(
    `SELECT id FROM invoiceJobs CROSS JOIN jobs ON id = jobId
     WHERE invoiceId = ? AND status IN ('in_progress', 'completed') ORDER BY startAt`,
    [id],
  );
  const reports = hasReports
    ? await Promise.all(jobs.map((job) => readReport(services, job.id)))
    : [];
  return {
    content: {
      ...buildInvoiceContent(invoice, profile),
      attachments: reports.map(({ content }) => content),
    },
    photos: reports.flatMap(({ photos }) => photos),
    pairs: reports.flatMap(({ pairs }) => pairs),
    reportCount: jobs.length,
  };
};

const readEstimate = async (services, id) => {
  const estimate = await estimateBillingApi.getEstimateDetail(services, id);
  const photos = await photoApi.listPhotos(services, { estimateId: id });
  const profile = await readProfile(services.database);
  return estimate && { content: buildEstimateContent(estimate, profile, photos), photos };
};

const readStatement = async (services, request) => {
  const statement = await statementApi.getStatement(services, request);
  if (!statement) return null;
  const parties = await readCurrentParties(services.database, request.clientId);
  const profile = await readProfile(services.database);
  return { content: buildStatementContent({ ...statement, ...parties }, profile), photos: [] };
};

const READERS = {
  report: readReport,
  invoice: readInvoice,
  estimate: readEstimate,
  statement: readStatement,
};

/** Resolves to `{ content, photos, pairs? }`, or to null when the record is deleted. */
const readDocument = (services, { type, id, hasReports }) =>
  READERS[type](services, id, hasReports);

export default readDocument;
