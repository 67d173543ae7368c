import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import formatInvoiceNumber from "../lib/formatInvoiceNumber.js";
import {
  createPartialProfileSchema,
  numberingSchema,
  onboardingSchema,
} from "../lib/profileSchema.js";
import importLogo from "./importLogo.js";
import { readIsNumberUsed, readLastNumber } from "./invoiceNumbers.js";
import { readProfile, updateProfileRow } from "./profileRows.js";

const readIsCurrencyFixed = async (executor) =>
  Boolean(
    await executor.getValue(
      `SELECT EXISTS (SELECT 1 FROM invoices WHERE number IS NOT NULL)
         OR EXISTS (SELECT 1 FROM estimates WHERE signatureFile IS NOT NULL)`,
    ),
  );

const requireUnusedInvoiceNumber = async (transaction, profile) => {
  const { invoicePrefix, nextInvoiceNo } = profile;
  const lastInvoice = await readLastNumber(transaction, invoicePrefix);
  if (lastInvoice && nextInvoiceNo <= lastInvoice.sequenceNo) {
    throw new AppError(
      "INVOICE_NUMBER_USED",
      `nextInvoiceNo (${nextInvoiceNo}) must be greater than maxUsedInvoiceNo (${lastInvoice.sequenceNo})`,
      {
        userMessage: `${lastInvoice.number} is already used. Pick ${lastInvoice.sequenceNo + 1} or higher.`,
        field: "nextInvoiceNo",
      },
    );
  }
  // Different prefixes can spell one number: "A1" with 1, and "A" with 11.
  const number = formatInvoiceNumber(profile);
  if (await readIsNumberUsed(transaction, number)) {
    throw new AppError("INVOICE_NUMBER_USED", `number (${number}) is not unique`, {
      userMessage: `${number} is already used. Pick another prefix or number.`,
      field: "nextInvoiceNo",
    });
  }
};

const validateProfileChanges = async (transaction, profile, changes) => {
  const isChanged = (field) => field in changes && changes[field] !== profile[field];
  if (isChanged("currency") && (await readIsCurrencyFixed(transaction))) {
    throw new AppError(
      "CURRENCY_FIXED",
      `currency (${profile.currency}) is on an issued or signed document`,
      {
        userMessage:
          "The currency can't change once an invoice is issued or an estimate is signed.",
        field: "currency",
      },
    );
  }
  if (Object.keys(numberingSchema.shape).some(isChanged)) {
    await requireUnusedInvoiceNumber(transaction, { ...profile, ...changes });
  }
};

/** Stores the logo, then runs `writeRow(transaction, columns)`. */
const saveProfile = async (services, { logoUri, ...columns }, writeRow) => {
  const temporaryUris = logoUri ? [await importLogo(services, logoUri)] : [];
  await services.mediaStore.storeFiles(temporaryUris, ([logoFile = null]) =>
    services.database.runTransaction(async (transaction) => {
      await writeRow(transaction, logoUri === undefined ? columns : { ...columns, logoFile });
      await transaction.run(
        "UPDATE businessProfile SET stateCode = NULL WHERE countryCode != 'US'",
      );
    }),
  );
};

const profileApi = {
  getProfile: ({ database }) => readProfile(database),

  getIsCurrencyFixed: ({ database }) => readIsCurrencyFixed(database),

  /** Requires the fields of onboardingSchema, and accepts those of updateProfile. */
  createProfile: async (services, input) => {
    const schema = createPartialProfileSchema(input).extend(onboardingSchema.shape);
    await saveProfile(services, parseInput(schema, input), async (transaction, columns) => {
      // A second tap can arrive between the commit and the switch to the tabs.
      if (await readProfile(transaction)) return;
      const createdAt = services.clock.getNow();
      await transaction.insertRow("businessProfile", { id: 1, ...columns, createdAt });
    });
  },

  /** `input` has any of the fields of businessSchema and invoiceSettingsSchema. */
  updateProfile: async (services, input) => {
    const values = parseInput(createPartialProfileSchema(input), input);
    await saveProfile(services, values, async (transaction, changes) => {
      await validateProfileChanges(transaction, await readProfile(transaction), changes);
      await updateProfileRow(transaction, changes);
    });
  },
};

export default profileApi;
