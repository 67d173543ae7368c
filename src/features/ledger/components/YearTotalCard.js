import { AppText, HeroCard } from "../../../components/index.js";

const YearTotalCard = ({ title, total, detail, children }) => (
  <HeroCard>
    <AppText variant="label" color="onPrimary">
      {title}
    </AppText>
    <AppText variant="figure" color="onPrimary" isTabular maxFontSizeMultiplier={1.3}>
      {total}
    </AppText>
    <AppText variant="secondary" color="onPrimary">
      {detail}
    </AppText>
    {children}
  </HeroCard>
);

export default YearTotalCard;
