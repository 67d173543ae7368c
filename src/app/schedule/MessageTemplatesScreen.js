import {
  Banner,
  Card,
  FormScreen,
  QueryBoundary,
  showToast,
  TextField,
  useValidatedForm,
} from "../../components/index.js";
import {
  MESSAGE_TYPES,
  messageApi,
  messageTemplatesSchema,
  PLACEHOLDER_LIST,
  useMessageTemplates,
} from "../../features/messages/index.js";

const TITLE = "Text messages";

const TemplatesForm = ({ templates, onSaved }) => {
  const form = useValidatedForm({
    schema: messageTemplatesSchema,
    defaultValues: templates,
    onSubmit: async (services, values) => {
      await messageApi.updateTemplates(services, values);
      showToast("Texts saved");
      onSaved();
    },
  });

  return (
    <FormScreen form={form} title={TITLE}>
      <Banner
        message={`${PLACEHOLDER_LIST} are filled in from the job. Clear a text to get the original back.`}
      />
      <Card gap={12}>
        {Object.entries(MESSAGE_TYPES).map(([type, { label, template }]) => (
          <TextField
            key={type}
            control={form.control}
            name={type}
            label={label}
            type="multiline"
            placeholder={template}
          />
        ))}
      </Card>
    </FormScreen>
  );
};

const MessageTemplatesScreen = ({ navigation }) => (
  <QueryBoundary query={useMessageTemplates()} screenTitle={TITLE}>
    {(templates) => <TemplatesForm templates={templates} onSaved={navigation.goBack} />}
  </QueryBoundary>
);

export default MessageTemplatesScreen;
