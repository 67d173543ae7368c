import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import documentApi from "../api/documentApi.js";

const useThemePreview = () => useDatabaseQuery(["themePreview"], documentApi.getThemePreview);

export default useThemePreview;
