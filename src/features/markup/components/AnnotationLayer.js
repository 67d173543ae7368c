import { useId } from "react";
import { Defs, Image, Mask } from "react-native-svg";
import { isBlur } from "../lib/annotationGeometry.js";
import AnnotationShape from "./AnnotationShape.js";

// Slightly wider than the opaque stroke, whose antialiased edge would show as an outline.
const MASK_STROKE_PROPS = { stroke: "white", widthRatio: 1.06 };

/**
 * Every annotation as SVG elements, for both the editor and the flattened copy.
 *
 * A blurred area is first painted opaque, and then covered by the stretched blur texture. If the
 * texture or the mask fails to draw, the area is gray instead of readable. It takes a Mask because
 * a ClipPath ignores stroke width.
 */
const AnnotationLayer = ({ annotations, image, blurTextureProps }) => {
  const maskId = useId();
  const frame = { x: 0, y: 0, width: image.width, height: image.height };
  const blurs = annotations.filter(isBlur);
  const renderShapes = (shapeAnnotations, props) =>
    shapeAnnotations.map((annotation, index) => (
      <AnnotationShape key={index} annotation={annotation} image={image} {...props} />
    ));

  return (
    <>
      {blurs.length > 0 && (
        <>
          <Defs>
            <Mask id={maskId} maskUnits="userSpaceOnUse" {...frame}>
              {renderShapes(blurs, MASK_STROKE_PROPS)}
            </Mask>
          </Defs>
          {renderShapes(blurs)}
          <Image
            {...frame}
            preserveAspectRatio="none"
            mask={`url(#${maskId})`}
            {...blurTextureProps}
          />
        </>
      )}
      {renderShapes(annotations.filter((annotation) => !isBlur(annotation)))}
    </>
  );
};

export default AnnotationLayer;
