import { QueryBoundary } from "../../components/index.js";
import { useDatabaseQuery } from "../../database/hooks/useDatabaseQuery.js";
import { jobApi } from "../../features/jobs/index.js";
import { templateApi, TemplateForm } from "../../features/templates/index.js";

const loadInitialTemplate = async (services, { templateId, copyTemplateId, jobId } = {}) => {
  if (templateId) return templateApi.getTemplate(services, templateId);
  if (copyTemplateId) {
    const template = await templateApi.getTemplate(services, copyTemplateId);
    return template && { name: `${template.name} copy`, items: template.items };
  }
  if (jobId) {
    const job = await jobApi.getJob(services, jobId);
    return job && { name: job.title, items: job.checklistItems };
  }
  return { name: "", items: [] };
};

const TemplateEditorScreen = ({ route }) => {
  const query = useDatabaseQuery(["initialTemplate", route.params], (services) =>
    loadInitialTemplate(services, route.params),
  );
  return (
    <QueryBoundary query={query} screenTitle="Template">
      {(template) => <TemplateForm template={template} />}
    </QueryBoundary>
  );
};

export default TemplateEditorScreen;
