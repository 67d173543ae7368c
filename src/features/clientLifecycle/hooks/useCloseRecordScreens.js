import { CommonActions, useNavigation } from "@react-navigation/native";

const isRecordRoute = ({ params = {} }) => Object.keys(params).some((name) => name.endsWith("Id"));

/**
 * Returns `closeRecordScreens(...nextRoutes)`, which goes back to the nearest list or tab. The
 * screens that led to a removed client can show its jobs and documents, or the client itself.
 */
const useCloseRecordScreens = () => {
  const navigation = useNavigation();
  return (...nextRoutes) =>
    navigation.dispatch((state) => {
      const listIndex = state.routes.findLastIndex((route) => !isRecordRoute(route));
      const routes = [...state.routes.slice(0, Math.max(listIndex, 0) + 1), ...nextRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
};

export default useCloseRecordScreens;
