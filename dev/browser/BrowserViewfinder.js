import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { drawScene, PHOTO_SIZE, SCENE_NAMES } from "../sampleData/images/scenes.js";
import { writeCacheFile } from "./browserFileStore.js";

const PICTURE_SIZE = { width: 900, height: 1200 };
const FILL_STYLE = { position: "absolute", width: "100%", height: "100%" };

const sceneBitmaps = new Map();

const decodeScene = async (sceneName, role) => {
  const { width, height } = PHOTO_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawScene(sceneName, role)}</svg>`;
  const image = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d").drawImage(image, 0, 0);
  return canvas.transferToImageBitmap();
};

/** The label "After 2 of 3" gives the second scene, cleaned. */
const loadScene = (label) => {
  const sceneName = SCENE_NAMES[(/\d+/.exec(label)[0] - 1) % SCENE_NAMES.length];
  const role = label.includes("After") ? "after" : "before";
  const key = `${sceneName}-${role}`;
  if (!sceneBitmaps.has(key)) sceneBitmaps.set(key, decodeScene(sceneName, role));
  return sceneBitmaps.get(key);
};

/** A playing video element, null without a camera, or undefined until that is known. */
const useWebcam = () => {
  const [video, setVideo] = useState();
  useEffect(() => {
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: "environment" } })
      .catch(() => null);
    streamPromise.then((srcObject) => {
      if (!srcObject) return setVideo(null);
      const element = Object.assign(document.createElement("video"), { srcObject, muted: true });
      return element.play().then(() => setVideo(element));
    });
    return () => {
      streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);
  return video;
};

const drawSource = (canvas, source, zoomLevel) => {
  const [width, height] = [source.videoWidth ?? source.width, source.videoHeight ?? source.height];
  const scale = Math.max(canvas.width / width, canvas.height / height) * (1 + zoomLevel / 2);
  const context = canvas.getContext("2d");
  context.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);
  context.drawImage(source, -width / 2, -height / 2);
};

/** The Viewfinder adapter over the computer's camera, or over the sample scenes without one. */
const BrowserViewfinder = ({ ref, label, zoomLevel, onReady }) => {
  const canvasRef = useRef(null);
  const drawPromiseRef = useRef(null);
  const video = useWebcam();
  const handleReady = useEffectEvent(onReady);

  useEffect(() => {
    if (video === undefined) return undefined;
    let isCurrent = true;
    const drawFrame = (source) => {
      if (!isCurrent) return;
      drawSource(canvasRef.current, source, zoomLevel);
      handleReady();
      if (video) requestAnimationFrame(() => drawFrame(source));
    };
    drawPromiseRef.current = Promise.resolve(video ?? loadScene(label)).then(drawFrame);
    return () => {
      isCurrent = false;
    };
  }, [label, video, zoomLevel]);

  useImperativeHandle(
    ref,
    () => ({
      takePicture: async () => {
        await drawPromiseRef.current;
        const base64 = canvasRef.current.toDataURL("image/jpeg").split(",")[1];
        return writeCacheFile(Uint8Array.fromBase64(base64), "jpg");
      },
    }),
    [],
  );

  return (
    <canvas ref={canvasRef} role="img" aria-label={label} {...PICTURE_SIZE} style={FILL_STYLE} />
  );
};

export default BrowserViewfinder;
