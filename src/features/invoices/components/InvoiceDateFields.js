import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DateField, TextButton } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useClient } from "../../clients/index.js";
import { getDueDays } from "../../pricing/lib/clientDefaults.js";
import { useProfile } from "../../profile/index.js";

/** `issueDate` and `dueDate`. On a draft, null selects the day of issue and the default terms. */
const InvoiceDateFields = ({ form, isDraft }) => {
  const { data: client } = useClient(useWatch({ control: form.control, name: "clientId" }));
  const dueDays = getDueDays(useProfile(), client);
  const today = useToday();
  const dueDate = useWatch({ control: form.control, name: "dueDate" });
  return (
    <>
      <DateField
        control={form.control}
        name="issueDate"
        label="Issue date"
        placeholder="The day you issue it"
      />
      <DateField
        control={form.control}
        name="dueDate"
        label="Due date"
        hint={dueDate && dueDate < today ? "This date has already passed." : null}
        placeholder={
          dueDays > 0 ? `${formatCount(dueDays, "day")} after it's issued` : "The day it's issued"
        }
      />
      {isDraft && dueDate ? (
        <TextButton
          label="Use my usual terms"
          onPress={() => form.setValue("dueDate", null, { shouldDirty: true })}
          style={styles.resetButton}
        />
      ) : null}
    </>
  );
};

export default InvoiceDateFields;

const styles = StyleSheet.create({ resetButton: { alignSelf: "flex-start", marginVertical: -10 } });
