import { useNavigation } from "@react-navigation/native";
import {
  Banner,
  ButtonPair,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
  showActionSheet,
} from "../../components/index.js";
import { ClientJobsSection } from "../../features/jobs/index.js";
import PhotoStrip, { STRIP_COLUMN_COUNT } from "../../features/photos/components/PhotoStrip.js";
import { usePhotos } from "../../features/photos/index.js";
import {
  PROPERTY_KINDS,
  useLastPhotographedJob,
  useProperty,
} from "../../features/properties/index.js";
import { usePropertyActions } from "../../features/schedule/index.js";
import { PropertyCalendarRows } from "../../features/turnovers/index.js";
import { formatShortDate } from "../../helpers/dates.js";
import { joinDetails } from "../../helpers/text.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";
import PropertySummary from "./PropertySummary.js";

const LastPhotosSection = ({ job }) => {
  const { openJob, openPhoto } = useRecordNavigation();
  const { data: photos = [] } = usePhotos({ jobId: job.id });
  return (
    <Section
      title={joinDetails("Last photos", formatShortDate(job.startAt, useToday()))}
      action={{ label: "Open job", onPress: () => openJob(job.id) }}
    >
      <PhotoStrip
        photos={photos.slice(0, 2 * STRIP_COLUMN_COUNT)}
        onPressPhoto={({ id }) => openPhoto(job.id, id)}
      />
    </Section>
  );
};

const PropertyDetail = ({ property }) => {
  const navigation = useNavigation();
  const { id: propertyId, clientId, kind, name, isArchived } = property;
  const { noun } = PROPERTY_KINDS[kind];
  const { data: photographedJob } = useLastPhotographedJob(propertyId);
  const { archiveAction, unarchiveAction, deleteAction } = usePropertyActions(property, {
    onDeleted: navigation.goBack,
  });

  const createLink = (label, routeName, icon) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { propertyId }),
  });
  const openMenu = () =>
    showActionSheet({
      title: name,
      actions: [
        !isArchived && createLink("Follow a calendar", ROUTES.CALENDAR_FEED, "calendar"),
        !isArchived && { label: `Archive ${noun}`, icon: "archive", onPress: archiveAction.run },
        { label: `Delete ${noun}`, icon: "trash", isDestructive: true, onPress: deleteAction.run },
      ],
    });
  const buttons = isArchived
    ? { primary: { label: "Unarchive", variant: "secondary", onPress: unarchiveAction.run } }
    : {
        secondary: createLink("Add job", ROUTES.JOB_FORM),
        primary: createLink("Add visits", ROUTES.MULTI_DATE_JOB_FORM, "calendar"),
      };

  return (
    <Screen
      title={name}
      actions={[
        createLink(`Edit ${noun}`, ROUTES.PROPERTY_FORM, "create-outline"),
        { label: "More actions", icon: "ellipsis-horizontal", onPress: openMenu },
      ]}
      footer={<ButtonPair {...buttons} />}
    >
      <ScreenScrollView>
        {isArchived ? (
          <Banner
            tone="warning"
            icon="archive"
            title="Archived"
            message="Hidden when you book a job."
          />
        ) : null}
        <PropertySummary property={property} />
        <PropertyCalendarRows propertyId={propertyId} isOffered={kind === "site" && !isArchived} />
        {photographedJob ? <LastPhotosSection job={photographedJob} /> : null}
        <ClientJobsSection clientId={clientId} propertyId={propertyId} />
      </ScreenScrollView>
    </Screen>
  );
};

const PropertyDetailScreen = ({ route }) => (
  <QueryBoundary query={useProperty(route.params.propertyId)} screenTitle="Property">
    {(property) => <PropertyDetail property={property} />}
  </QueryBoundary>
);

export default PropertyDetailScreen;
