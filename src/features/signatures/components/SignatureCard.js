import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { AppText, Card, Divider } from "../../../components/index.js";
import { formatLongDateTime } from "../../../helpers/dates.js";
import useSignature from "../hooks/useSignature.js";
import StrokePath from "./StrokePath.js";

/** `record` is any row with `signatureFile`, `signerName` and `signedAt`. */
const SignatureCard = ({ record: { signatureFile, signerName, signedAt } }) => {
  const { data: signature, isError } = useSignature(signatureFile);

  return (
    <Card>
      <View accessible role="img" aria-label={`Signature of ${signerName}`} style={styles.image}>
        {signature ? (
          <Svg width="100%" height="100%" viewBox={signature.viewBox}>
            <StrokePath pathData={signature.pathData} />
          </Svg>
        ) : null}
        {signature === null || isError ? (
          <AppText variant="secondary" color="textMuted" isCentered>
            The signature image is missing from this phone.
          </AppText>
        ) : null}
      </View>
      <Divider />
      <View>
        <AppText variant="bodyStrong">{`Signed by ${signerName}`}</AppText>
        <AppText variant="secondary" color="textMuted">
          {formatLongDateTime(signedAt)}
        </AppText>
      </View>
    </Card>
  );
};

export default SignatureCard;

const styles = StyleSheet.create({ image: { height: 84, justifyContent: "center" } });
