import {
  Button,
  confirmDeletion,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  useAction,
} from "../../components/index.js";
import { confirmUnevenBlur } from "../../features/markup/index.js";
import {
  PAIR_ROLES,
  PairSlotCard,
  photoApi,
  sharePair,
  useJobPhotos,
} from "../../features/photos/index.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

/** `pairId` can be new: a pair exists only once it has a photo. */
const PhotoPairScreen = ({ navigation, route }) => {
  const { openPhoto } = useRecordNavigation();
  const { jobId, pairId } = route.params;
  const query = useJobPhotos(jobId);
  const pair = query.data?.pairs.find((candidate) => candidate.pairId === pairId);

  const sharePairAction = useAction(async (services) => {
    const [before, after] = await photoApi.reloadPhotos(services, [pair.before, pair.after]);
    if (await confirmUnevenBlur([{ before, after }])) await sharePair(services, { before, after });
  });
  const swapPairAction = useAction((services) => photoApi.swapPair(services, pairId));
  const deletePairAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: "Delete this pair?",
      message: "Its photos, captions and markup go with it. This can't be undone.",
    });
    if (!isConfirmed) return;
    await photoApi.deletePair(services, pairId);
    navigation.goBack();
  });

  const actions = pair && [
    { label: "Swap Before and After", icon: "swap-vertical", onPress: swapPairAction.run },
    { label: "Delete pair", icon: "trash-outline", onPress: deletePairAction.run },
  ];
  const footer = pair?.before && pair.after && (
    <Button label="Share as one picture" icon="share-outline" onPress={sharePairAction.run} />
  );

  return (
    <Screen title="Photo pair" actions={actions} footer={footer}>
      <QueryBoundary query={query}>
        {() => (
          <ScreenScrollView>
            {PAIR_ROLES.map((role) => (
              <PairSlotCard
                key={role}
                {...{ jobId, pairId, role }}
                photo={pair?.[role]}
                onPressPhoto={openPhoto}
              />
            ))}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default PhotoPairScreen;
