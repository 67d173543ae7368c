import { useNavigation } from "@react-navigation/native";
import {
  Card,
  FormScreen,
  showToast,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import templateApi from "../api/templateApi.js";
import useAutoScroll from "../hooks/useAutoScroll.js";
import { toEditorRows } from "../lib/headings.js";
import { templateFormSchema } from "../lib/templateSchema.js";
import TemplateItemsField from "./TemplateItemsField.js";

/** Updates `template`, or creates it when it has no `id`. */
const TemplateForm = ({ template: { id, name, items } }) => {
  const navigation = useNavigation();
  const autoScroll = useAutoScroll();
  const form = useValidatedForm({
    schema: templateFormSchema,
    defaultValues: {
      name,
      items: toEditorRows(items.map((item, index) => ({ ...item, key: String(index) }))),
    },
    onSubmit: async (services, values) => {
      if (id) await templateApi.updateTemplate(services, id, values);
      else await templateApi.createTemplate(services, values);
      showToast("Template saved");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={id ? "Edit template" : "New template"}
      submitLabel="Save template"
      scrollViewProps={autoScroll.scrollViewProps}
    >
      <Card gap={12}>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Office cleaning"
          hint={id ? "Jobs that already have this checklist won't change." : null}
        />
      </Card>
      <TemplateItemsField form={form} autoScroll={autoScroll} />
    </FormScreen>
  );
};

export default TemplateForm;
