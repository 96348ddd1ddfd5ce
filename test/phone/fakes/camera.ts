import { useEffect, useEffectEvent } from 'react';
import { android, freshState } from './fake';
import { writeFile } from './files';
import { owner, prompt } from './permissions';

export const lens = freshState(() => ({
  present: true,
  running: false,
  width: 768,
  height: 1024,
  /** Photos and bitmaps that have not been disposed of. */
  held: new Set<object>(),
  saved: null as { width: number; height: number } | null,
  encode: (pixels: number, quality: number): Buffer =>
    Buffer.alloc((pixels * quality) / 800),
}));

function image(width: number, height: number, bitmap = {}) {
  lens.held.add(bitmap);
  const mustBeHeld = () => {
    if (!lens.held.has(bitmap)) {
      throw new Error('Cannot use a recycled bitmap');
    }
  };
  return {
    width,
    height,
    async resizeAsync(newWidth: number, newHeight: number) {
      mustBeHeld();
      const shared = android && newWidth === width && newHeight === height;
      return image(newWidth, newHeight, shared ? bitmap : {});
    },
    async saveToFileAsync(path: string, _format: 'jpg', quality: number) {
      mustBeHeld();
      writeFile(path, lens.encode(width * height, quality));
      lens.saved = { width, height };
    },
    dispose: () => lens.held.delete(bitmap),
  };
}

const output = {
  async capturePhoto() {
    if (!lens.running) {
      throw new Error('Camera is closed.');
    }
    const photo = {
      // The sensor lies sideways; only the image is upright.
      width: lens.height,
      height: lens.width,
      toImageAsync: async () => image(lens.width, lens.height),
      dispose: () => lens.held.delete(photo),
    };
    lens.held.add(photo);
    return photo;
  },
};

export const usePhotoOutput = () => output;
export const CommonResolutions = {};

export function Camera({ isActive, outputs, onStarted, onError }) {
  const start = useEffectEvent(() => {
    lens.running = lens.present && outputs.includes(output);
    return lens.running ? onStarted() : onError(new Error('No camera device'));
  });
  useEffect(() => {
    if (isActive) {
      start();
    }
    return () => {
      lens.running = false;
    };
  }, [isActive]);
  return null;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    if (owner.granted.has('camera')) {
      return 'authorized';
    }
    return owner.refused.has('camera') ? 'denied' : 'not-determined';
  },
  requestCameraPermission: async () => prompt('camera') === 'granted',
};
