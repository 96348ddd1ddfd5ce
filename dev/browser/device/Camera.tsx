import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { CameraProps } from '../../../src/types/device';
import { portraitUrl } from '../portrait-url';
import type { Scene } from '../surroundings';
import { surroundings } from '../this-phone';
import emptyRoom from './empty-room.svg';
import { photoFolder } from './files';
import receipt from './receipt.svg';
import { takeShot } from './shot';

const RECEIPT: Scene = { picture: receipt };

const isPortrait = (scene: Scene) =>
  typeof scene === 'object' && 'portrait' in scene;

export function Camera({ ref, facing, onReady, onError }: CameraProps) {
  const { camera } = useSyncExternalStore(
    surroundings.subscribe,
    surroundings.get,
  );
  const scene = facing === 'back' && isPortrait(camera) ? RECEIPT : camera;
  const still = useRef<HTMLImageElement>(null);
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    async capture(name, limits) {
      await still.current?.decode();
      const view = still.current ?? video.current;
      if (!view) {
        throw new Error('The camera is not running');
      }
      await photoFolder.write(
        name,
        await takeShot(view, limits, isPortrait(scene)),
      );
    },
  }));

  useEffect(() => {
    if (scene === 'broken') {
      fail(new Error('The camera is in use by another app'));
    }
    if (scene !== 'webcam') {
      return;
    }
    const preview = video.current!;
    const opening = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: facing === 'front' ? 'user' : 'environment' },
      })
      .then(
        stream => (preview.srcObject = stream),
        (error: Error) => fail(error),
      );
    return () => {
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [scene, facing]);

  if (scene === 'broken') {
    return null;
  }
  return scene === 'webcam' ? (
    <video
      ref={video}
      className={`camera ${facing}`}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
    />
  ) : (
    <img
      ref={still}
      className="camera"
      alt=""
      src={pictureOf(scene)}
      onLoad={onReady}
    />
  );
}

function pictureOf(scene: Exclude<Scene, 'webcam' | 'broken'>): string {
  if (scene === 'no_face') {
    return emptyRoom;
  }
  return 'portrait' in scene ? portraitUrl(scene.portrait) : scene.picture;
}
