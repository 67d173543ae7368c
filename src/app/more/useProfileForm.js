import { useNavigation } from "@react-navigation/native";
import { showToast, useValidatedForm } from "../../components/index.js";
import { profileApi, useProfile } from "../../features/profile/index.js";

/** A form over the profile fields that `schema` names. Saving returns to the previous screen. */
const useProfileForm = (schema, successMessage) => {
  const navigation = useNavigation();
  const profile = useProfile();
  return useValidatedForm({
    schema,
    defaultValues: Object.fromEntries(
      Object.keys(schema.shape).map((field) => [field, profile[field]]),
    ),
    onSubmit: async (services, values) => {
      await profileApi.updateProfile(services, values);
      showToast(successMessage);
      navigation.goBack();
    },
  });
};

export default useProfileForm;
