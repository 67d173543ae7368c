import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState, Screen, ScreenScrollView } from "../../../components/index.js";
import SignatureForm from "./SignatureForm.js";

/**
 * A SignatureForm, then a confirmation: after Accept, the client still holds the phone. Its button
 * is not in the footer, where the second tap of a double tap on Accept would press it.
 */
const SignatureScreen = ({ onSubmit, ...formProps }) => {
  const navigation = useNavigation();
  const [isSigned, setIsSigned] = useState(false);

  const submitSignature = async (services, signature) => {
    await onSubmit(services, signature);
    setIsSigned(true);
  };

  if (!isSigned) return <SignatureForm {...formProps} onSubmit={submitSignature} />;
  return (
    <Screen title="Signed" backButton={null}>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          title="Thank you!"
          message="Your signature is saved. Please hand the phone back."
          actions={[{ label: "Done", onPress: navigation.goBack }]}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default SignatureScreen;
