import { QueryBoundary } from "../../components/index.js";
import { useInitialTemplate } from "../../features/jobs/index.js";
import { TemplateForm } from "../../features/templates/index.js";

const TemplateEditorScreen = ({ route }) => {
  const query = useInitialTemplate(route);
  return (
    <QueryBoundary query={query} screenTitle="Template">
      {(template) => <TemplateForm template={template} />}
    </QueryBoundary>
  );
};

export default TemplateEditorScreen;
