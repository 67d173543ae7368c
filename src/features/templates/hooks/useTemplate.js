import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import templateApi from "../api/templateApi.js";

const useTemplate = (id, options) =>
  useDatabaseQuery(["template", id], (services) => templateApi.getTemplate(services, id), options);

export default useTemplate;
