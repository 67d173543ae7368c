import { useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles } from "../../assets/theme/index.js";
import {
  Button,
  Card,
  Footer,
  Row,
  ScreenScrollView,
  TextButton,
  ToastSlot,
  useValidatedForm,
} from "../../components/index.js";
import { useRestoreActions } from "../../features/backup/index.js";
import {
  BusinessIdentityFields,
  getTaxRegion,
  inferCountryCode,
  onboardingSchema,
  profileApi,
  RegionFields,
} from "../../features/profile/index.js";
import WelcomeHeader from "./WelcomeHeader.js";

const buildDefaultValues = () => {
  const countryCode = inferCountryCode(new Intl.DateTimeFormat().resolvedOptions().locale);
  const { currency } = getTaxRegion({ countryCode });
  return { name: "", logoUri: null, countryCode, stateCode: null, currency };
};

// Once the profile exists, RootNavigator replaces this screen with the tabs.
const OnboardingScreen = () => {
  const styles = useStyles();
  const { restoreFile, restoreDirectory } = useRestoreActions();
  const [defaultValues] = useState(buildDefaultValues);
  const form = useValidatedForm({
    schema: onboardingSchema,
    defaultValues,
    onSubmit: profileApi.createProfile,
  });

  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      <ScreenScrollView hasInputs>
        <Row style={styles.restoreRow}>
          <TextButton
            label="Restore from a folder"
            onPress={restoreDirectory}
            style={styles.restoreButton}
          />
          <TextButton
            label="Restore from a backup"
            onPress={restoreFile}
            style={styles.restoreButton}
          />
        </Row>
        <WelcomeHeader />
        <Card gap={12}>
          <BusinessIdentityFields control={form.control} />
          <RegionFields form={form} />
        </Card>
      </ScreenScrollView>
      <ToastSlot isSticky />
      <Footer isSticky>
        <Button label="Get started" isPending={form.isPending} onPress={form.submit} />
      </Footer>
    </SafeAreaView>
  );
};

export default OnboardingScreen;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  restoreRow: { justifyContent: "space-between", marginVertical: -12 },
  restoreButton: { flexShrink: 1 },
}));
