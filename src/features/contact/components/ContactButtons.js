import { PixelRatio } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, IconButton, Row, Touchable, useAction } from "../../../components/index.js";
import contactApi from "../api/contactApi.js";

const CHARACTER_WIDTH = 8;

// The buttons are equally wide until a title needs more; with large text, they wrap.
const computeMinWidth = (title) =>
  Math.max(MIN_TOUCH_SIZE, title.length * CHARACTER_WIDTH * PixelRatio.getFontScale());

const listContactActions = ({ clientName, phone, email, address, onText }) =>
  [
    address && {
      icon: "navigate",
      title: "Directions",
      label: `Directions to ${clientName}`,
      openApp: async (services, confirmDirections) =>
        (await confirmDirections?.(services)) !== false &&
        contactApi.openDirections(services, address),
    },
    phone && {
      icon: "chatbubble",
      title: "Text",
      label: `Text ${clientName}`,
      openApp: onText,
    },
    phone && {
      icon: "call",
      title: "Call",
      label: `Call ${clientName}`,
      openApp: (services) => contactApi.openCall(services, phone),
    },
    email && {
      icon: "mail",
      title: "Email",
      label: `Email ${clientName}`,
      openApp: (services) => contactApi.openEmail(services, email),
    },
  ].filter(Boolean);

/**
 * A button for each contact detail that is present; null when there is none. The "hero" variant,
 * for a HeroCard, has icons only and no email button.
 */
const ContactButtons = ({ variant = "card", email, confirmDirections, ...contact }) => {
  const styles = useStyles();
  const isHero = variant === "hero";
  const actions = listContactActions({ ...contact, email: isHero ? null : email });
  const { run } = useAction((services, action) => action.openApp(services, confirmDirections));

  if (actions.length === 0) return null;
  return (
    <Row gap={isHero ? 8 : 6} style={!isHero && styles.cardRow}>
      {actions.map((action) =>
        isHero ? (
          <IconButton
            key={action.icon}
            icon={action.icon}
            label={action.label}
            size={20}
            color="onPrimary"
            onPress={() => run(action)}
            style={styles.heroButton}
          />
        ) : (
          <Touchable
            key={action.icon}
            aria-label={action.label}
            onPress={() => run(action)}
            style={[styles.cardButton, { minWidth: computeMinWidth(action.title) }]}
          >
            <Icon name={action.icon} size={18} color="primaryText" />
            <AppText variant="captionStrong" color="primaryText">
              {action.title}
            </AppText>
          </Touchable>
        ),
      )}
    </Row>
  );
};

export default ContactButtons;

const useStyles = createThemedStyles(({ colors }) => ({
  cardRow: { flexWrap: "wrap" },
  heroButton: { backgroundColor: colors.onPrimaryTint },
  cardButton: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.primaryTint,
  },
}));
