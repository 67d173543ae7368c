import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { RADII } from "../../../assets/theme/index.js";
import { AppText, Card, ListRow, RowGroup, Section } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { useProfile } from "../../profile/index.js";
import { buildQrSvg } from "../lib/paymentQrCode.js";

// Large enough to scan at arm's length, and still inside a card on a 320 px screen.
const QR_CODE_SIZE = 240;

/** The current profile's payment instructions, and its payment link as a QR code. */
const HowToPaySection = () => {
  const navigation = useNavigation();
  const { paymentInstructions, paymentLink } = useProfile();
  const qrSvg = useMemo(() => paymentLink && buildQrSvg(paymentLink), [paymentLink]);
  const openSettings = () => navigation.navigate(ROUTES.INVOICE_SETTINGS);

  if (!paymentInstructions && !paymentLink) {
    return (
      <Section title="How to pay">
        <RowGroup>
          <ListRow
            icon="qr-code"
            title="Tell clients how to pay"
            subtitle="Add instructions, or a payment link they can scan."
            onPress={openSettings}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title="How to pay" action={{ label: "Change", onPress: openSettings }}>
      <Card>
        {paymentInstructions ? <AppText selectable>{paymentInstructions}</AppText> : null}
        {paymentLink ? (
          <>
            <View accessible role="img" aria-label="Payment QR code" style={styles.qrCode}>
              <SvgXml xml={qrSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
            </View>
            <AppText variant="secondary" color="textMuted" isCentered selectable>
              {paymentLink}
            </AppText>
          </>
        ) : null}
      </Card>
    </Section>
  );
};

export default memo(HowToPaySection);

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", borderRadius: RADII.field, overflow: "hidden" },
});
