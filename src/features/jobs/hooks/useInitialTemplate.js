import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import templateApi from "../../templates/api/templateApi.js";
import jobApi from "../api/jobApi.js";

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

const useInitialTemplate = (route) =>
  useDatabaseQuery(["initialTemplate", route.params], (services) =>
    loadInitialTemplate(services, route.params),
  );

export default useInitialTemplate;
