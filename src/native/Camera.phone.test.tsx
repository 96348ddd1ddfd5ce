import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { lens } from '../../test/phone/fakes/camera';
import { disk } from '../../test/phone/fakes/files';
import { setAppState } from '../../test/phone/fakes/system';
import type { CameraHandle } from '../types/device';
import { Camera } from './Camera';
import { photos } from './photos';

const PATH = '/documents/photos/punch.jpg';
const onReady = jest.fn();
const onError = jest.fn();

function openCamera() {
  const ref = createRef<CameraHandle>();
  render(
    <Camera ref={ref} facing="front" onReady={onReady} onError={onError} />,
  );
  return () =>
    ref.current.capture('punch.jpg', { longEdgePx: 640, maxBytes: 80_000 });
}

afterEach(() => expect(lens.held.size).toBe(0));

test('saves an upright, scaled photo that can be uploaded and then removed', async () => {
  await openCamera()();
  expect(onReady).toHaveBeenCalledTimes(1);
  expect(lens.saved).toEqual({ width: 480, height: 640 });
  expect(disk.folders.get('/documents/photos').backedUp).toBe(false);

  const form = { append: jest.fn() };
  expect(await photos.appendTo(form, 'photo', 'punch.jpg')).toBe(true);
  await photos.remove('punch.jpg');
  expect(await photos.appendTo(form, 'photo', 'punch.jpg')).toBe(false);
  expect(form.append.mock.calls).toEqual([
    ['photo', { uri: 'file://' + PATH, name: 'punch.jpg', type: 'image/jpeg' }],
  ]);
});

test.each([
  [768, 1024],
  [480, 640],
])(
  'squeezes a grainy %i×%i photo under the byte limit',
  async (width, height) => {
    Object.assign(lens, { width, height });
    lens.encode = (pixels, quality) => Buffer.alloc((pixels * quality) / 120);
    await openCamera()();
    expect(disk.files.get(PATH).length).toBeLessThanOrEqual(80_000);
    expect(lens.saved).toEqual({ width: 360, height: 480 });
  },
);

test('keeps no photo that is over the limit', async () => {
  lens.encode = () => Buffer.alloc(80_001);
  await expect(openCamera()()).rejects.toThrow('small enough');
  expect(await photos.list()).toEqual([]);
});

test('a full disk leaves no half-written photo', async () => {
  disk.full = true;
  await expect(openCamera()()).rejects.toThrow('ENOSPC');
  expect(await photos.list()).toEqual([]);
});

test('lets go of the camera in the background', () => {
  openCamera();
  act(() => setAppState('background'));
  expect(lens.running).toBe(false);
  act(() => setAppState('active'));
  expect(lens.running).toBe(true);
});

test('reports a phone with no camera', () => {
  lens.present = false;
  openCamera();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(onReady).not.toHaveBeenCalled();
});
