import { useRef, useSyncExternalStore } from 'react';
import { PORTRAITS } from '../../company/people';
import { near } from '../../company/places';
import type { StoredValue } from '../stored-value';
import { ALLOWED, NEW_PHONE, type Surroundings } from '../surroundings';
import { Choices } from './Choices';
import type { DemoLogin } from './demo-state';

type Options<Field extends keyof Surroundings> = Record<
  string,
  Surroundings[Field]
>;

const PICTURE_EDGE_PX = 1280;

const PERMISSIONS: Options<'permissions'> = {
  'Not asked': NEW_PHONE.permissions,
  'All allowed': ALLOWED,
  'No camera': { ...ALLOWED, camera: 'blocked' },
  'No location': {
    ...ALLOWED,
    location: 'blocked',
    backgroundLocation: 'blocked',
  },
  'No background location': { ...ALLOWED, backgroundLocation: 'blocked' },
  'No notifications': { ...ALLOWED, notifications: 'blocked' },
};

const NETWORKS: Options<'network'> = {
  Online: 'online',
  'Airplane mode': 'airplane',
  Hanging: 'hanging',
  'Replies lost': 'replies_lost',
};

interface SurroundingsControlsProps {
  person: DemoLogin;
  phone: StoredValue<Surroundings>;
}

export function SurroundingsControls({
  person,
  phone,
}: SurroundingsControlsProps) {
  const now = useSyncExternalStore(phone.subscribe, phone.get);
  const fileInput = useRef<HTMLInputElement>(null);

  return (
    <section>
      <h2>Around the phone</h2>
      <Choices
        title="Position"
        value={now.position}
        options={positionsOf(person)}
        onChange={position => phone.update({ position })}
      />
      <Choices
        title="Camera"
        value={now.camera}
        options={scenesOf(person)}
        onChange={camera => phone.update({ camera })}
      >
        <button
          aria-pressed={
            typeof now.camera === 'object' && 'picture' in now.camera
          }
          onClick={() => fileInput.current?.click()}
        >
          A file…
        </button>
        <input
          ref={fileInput}
          type="file"
          accept="image/jpeg,image/png,image/webp"
          hidden
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) {
              toPicture(file).then(
                picture => phone.update({ camera: { picture } }),
                () => phone.update({ camera: 'no_face' }),
              );
            }
            target.value = '';
          }}
        />
      </Choices>
      <Choices
        title="Network"
        value={now.network}
        options={NETWORKS}
        onChange={network => phone.update({ network })}
      />
      <Choices
        title="Permissions"
        value={now.permissions}
        options={PERMISSIONS}
        onChange={permissions => phone.update({ permissions })}
      />
    </section>
  );
}

function positionsOf({ sites }: DemoLogin): Options<'position'> {
  const [home = { lat: 0, lng: 0 }] = sites;
  return {
    ...Object.fromEntries(sites.map(site => [`At ${site.name}`, near(site)])),
    Walking: { ...near(home, 0), walking: true },
    '500 m away': near(home, 500),
    Imprecise: { ...near(home), accuracyM: 180 },
    Mocked: { ...near(home), mocked: true },
    'No fix': 'no_fix',
  };
}

function scenesOf({ portrait }: DemoLogin): Options<'camera'> {
  return {
    'Own face': { portrait },
    'Someone else': { portrait: (portrait % PORTRAITS) + 1 },
    'No face': 'no_face',
    Webcam: 'webcam',
  };
}

/** Shrunk, so that it fits in the browser's storage. */
async function toPicture(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PICTURE_EDGE_PX / Math.max(image.width, image.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.85);
}
