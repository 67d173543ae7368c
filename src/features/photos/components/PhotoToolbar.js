import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { confirmDeletion, Row, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { chooseImageSource } from "../../media/index.js";
import photoApi from "../api/photoApi.js";
import { getPhotoName } from "../lib/photoLabels.js";
import CaptionSheet from "./CaptionSheet.js";
import { capturePhotos } from "./capturePhotos.js";
import MovePhotoSheet from "./MovePhotoSheet.js";
import ToolButton from "./ToolButton.js";

/** The actions on one photo. */
const PhotoToolbar = ({ photo }) => {
  const navigation = useNavigation();
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const name = getPhotoName(photo);

  const replacePhotoAction = useAction(async (services) => {
    const source = await chooseImageSource(
      `Replace the ${name}${photo.markedFile ? " and its markup" : ""}`,
    );
    const { id, jobId, estimateId } = photo;
    if (source) await capturePhotos(services, { jobId, estimateId, replacedPhotoId: id }, source);
  });

  const deletePhotoAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete this ${name}?`,
      message: "Its caption and markup go with it. This can't be undone.",
    });
    if (isConfirmed) await photoApi.deletePhoto(services, photo.id);
  });

  const openMarkup = () => navigation.navigate(ROUTES.PHOTO_MARKUP, { photoId: photo.id });
  const tools = [
    { label: "Mark up", icon: "brush-outline", onPress: openMarkup },
    {
      label: "Caption",
      icon: "chatbox-ellipses-outline",
      onPress: () => setIsEditingCaption(true),
    },
    photo.jobId &&
      !photo.problemId && {
        label: "Move",
        icon: "swap-horizontal-outline",
        onPress: () => setIsMoving(true),
      },
    { label: "Replace", icon: "camera-reverse-outline", onPress: replacePhotoAction.run },
    { label: "Delete", icon: "trash-outline", onPress: deletePhotoAction.run },
  ];

  return (
    <Row gap={0}>
      {tools.filter(Boolean).map((tool) => (
        <ToolButton key={tool.label} aria-label={`${tool.label} ${name}`} {...tool} />
      ))}
      {isEditingCaption ? (
        <CaptionSheet photo={photo} onClose={() => setIsEditingCaption(false)} />
      ) : null}
      {isMoving ? <MovePhotoSheet photo={photo} onClose={() => setIsMoving(false)} /> : null}
    </Row>
  );
};

export default PhotoToolbar;
