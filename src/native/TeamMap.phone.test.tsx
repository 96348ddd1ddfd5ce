import { fireEvent, render, screen } from '@testing-library/react-native';
import { animateToRegion } from '../../test/phone/fakes/maps';
import { Themed } from '../../test/phone/Themed';
import { TeamMap } from './TeamMap';

const OFFICE = {
  id: 'office',
  name: 'Head office',
  lat: 36.19,
  lng: 44.01,
  radiusM: 1000,
};
const SHILAN = {
  id: 'shilan',
  lat: 36.25,
  lng: 44.01,
  label: 'Shilan · 1 min',
  color: '#62C268',
  onTop: false,
};
const onPinPress = jest.fn();

const map = (pins: (typeof SHILAN)[], sites = [OFFICE]) => (
  <TeamMap sites={sites} pins={pins} dark onPinPress={onPinPress} />
);

function show(pins: (typeof SHILAN)[]) {
  const shown = render(map(pins), { wrapper: Themed });
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 240 } },
  });
  return shown;
}

test("frames the whole fence and every pin on Google's map, and reports a tap", () => {
  show([SHILAN]);
  const { provider, initialRegion } = screen.getByTestId('map').props;
  const { latitude, latitudeDelta } = initialRegion;

  expect(provider).toBe('google');
  expect(latitude - latitudeDelta / 2).toBeLessThan(36.181);
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(36.25);
  expect(screen.getByTestId('fence').props.radius).toBe(1000);
  fireEvent.press(screen.getByText('Shilan · 1 min'));
  expect(onPinPress).toHaveBeenCalledWith('shilan');
});

test('reframes when someone arrives, but not when someone moves', () => {
  const { rerender } = show([SHILAN]);
  animateToRegion.mockClear();
  rerender(map([{ ...SHILAN, lat: 36.3 }]));
  expect(animateToRegion).not.toHaveBeenCalled();
  rerender(map([SHILAN, { ...SHILAN, id: 'omar' }]));
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('someone in a crowd is a dot to tap, and is named once the map is zoomed to them', () => {
  const crowd = Array.from({ length: 30 }, (_, index) => ({
    ...SHILAN,
    id: `packer-${index}`,
    lat: 36.19,
    lng: 44.01 + index * 0.00005,
    label: `Packer ${index} · now`,
  }));
  show(crowd);
  expect(screen.getAllByText(/^Packer/)).toHaveLength(8);
  expect(screen.queryByText('Packer 29 · now')).toBeNull();
  fireEvent.press(screen.getByLabelText('Packer 29 · now'));
  expect(onPinPress).toHaveBeenCalledWith('packer-29');

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 36.19,
    longitude: crowd[29].lng,
    latitudeDelta: 0.00024,
    longitudeDelta: 0.00044,
  });
  // A pixel is now a millionth of a degree, and the label stands 26 above its dot.
  const { coordinate } = screen.getByLabelText('Packer 25 · now').props;
  expect(coordinate.latitude).toBeCloseTo(36.190026, 7);
  expect(screen.getAllByText(/^Packer/)).toHaveLength(5);
  expect(screen.getByText('Packer 29 · now')).toBeOnTheScreen();
});

test('an empty map is given no region', () => {
  render(map([], []), { wrapper: Themed });
  expect(screen.getByTestId('map').props.initialRegion).toBeUndefined();
  expect(animateToRegion).not.toHaveBeenCalled();
});
