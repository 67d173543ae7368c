import { useWatch } from "react-hook-form";
import { Card, TextField, useCurrency } from "../../../../components/index.js";
import { foldText, joinDetails } from "../../../../helpers/text.js";
import { ClientField, useClient } from "../../../clients/index.js";
import { JobPriceField } from "../../../pricing/index.js";
import { PropertyField } from "../../../properties/index.js";
import { formatJobPrice, pickPriceFields, PRICE_FIELDS } from "../../../properties/lib/jobPrice.js";
import {
  computeEndTime,
  getDurationMinutes,
  toLocalTimes,
} from "../../../recurrence/lib/jobTimes.js";
import { buildPropertyValues } from "../../../recurrence/lib/propertyDefaults.js";
import { TemplateField } from "../../../templates/index.js";
import useJobSuggestions from "../../hooks/useJobSuggestions.js";
import {
  DEFAULT_DURATION_MINUTES,
  EMPTY_DETAILS,
  getDefaultAddress,
} from "../../lib/formDefaults.js";
import SuggestionChips from "./SuggestionChips.js";

const NO_SUGGESTIONS = { addresses: [], jobs: [] };

/** Typed text narrows the suggestions. A chosen suggestion keeps the others available. */
const filterByText = (items, getText, typedText) =>
  items.some((item) => getText(item) === typedText)
    ? items
    : items.filter((item) => foldText(getText(item)).includes(foldText(typedText ?? "").trim()));

const DetailFields = ({ form, isClientFixed, priceHint }) => {
  const { control, changeValues, prefillValues, getValues } = form;
  const { formatAmount } = useCurrency();
  // The chips depend on the price fields too.
  const [clientId, propertyId, title, address] = useWatch({
    control,
    name: ["clientId", "propertyId", "title", "address", ...PRICE_FIELDS],
  });
  const { data: suggestions = NO_SUGGESTIONS } = useJobSuggestions(clientId);
  const { data: client } = useClient(clientId);

  // An address typed before any client was picked stays.
  const applyClient = (nextClient) => {
    if (nextClient.id === clientId) return;
    if (clientId) changeValues({ propertyId: null, address: null });
    prefillValues({ address: getDefaultAddress({ client: nextClient }) });
  };

  const applyProperty = (property) => {
    changeValues({ address: getDefaultAddress({ client, property }) });
    if (!property) return;
    prefillValues({
      ...EMPTY_DETAILS,
      title,
      ...buildPropertyValues(property, DEFAULT_DURATION_MINUTES),
    });
  };

  const applyJob = (job) => {
    changeValues({ title: job.title, ...pickPriceFields(job) });
    prefillValues({ templateId: job.templateId, ...(job.address && { address: job.address }) });
    if (getDurationMinutes(getValues()) === DEFAULT_DURATION_MINUTES) {
      changeValues(computeEndTime(getValues("startMinute"), getDurationMinutes(toLocalTimes(job))));
    }
  };

  const hasOtherPrice = (job) =>
    Object.entries(pickPriceFields(job)).some(([name, value]) => value !== getValues(name));
  const jobChips = filterByText(suggestions.jobs, (job) => job.title, title)
    .filter((job) => job.title !== title || hasOtherPrice(job))
    .map((job) => ({
      label: joinDetails(job.title, formatJobPrice(job, formatAmount)),
      onPress: () => applyJob(job),
    }));
  const addressChips = filterByText(suggestions.addresses, String, address)
    .filter((text) => text !== address)
    .map((text) => ({ label: text, onPress: () => changeValues({ address: text }) }));

  return (
    <Card gap={12}>
      <ClientField
        control={control}
        name="clientId"
        isDisabled={isClientFixed}
        onSelect={applyClient}
      />
      <PropertyField
        control={control}
        name="propertyId"
        clientId={clientId}
        onSelect={applyProperty}
      />
      <TextField control={control} name="title" label="Title" placeholder="What's the job?" />
      <SuggestionChips label="Earlier jobs" suggestions={jobChips} />
      <TextField
        control={control}
        name="address"
        label="Address"
        type="name"
        placeholder="Optional"
      />
      {propertyId ? null : <SuggestionChips label="Earlier addresses" suggestions={addressChips} />}
      <TemplateField
        control={control}
        name="templateId"
        onSelect={(template) => template && prefillValues({ title: template.name })}
      />
      <JobPriceField form={form} hint={priceHint} />
    </Card>
  );
};

export default DetailFields;
