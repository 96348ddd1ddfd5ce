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

test("frames the whole fence and every pin on Google's map, and reports a tap", () => {
  render(map([SHILAN]), { wrapper: Themed });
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
  const { rerender } = render(map([SHILAN]), { wrapper: Themed });
  animateToRegion.mockClear();
  rerender(map([{ ...SHILAN, lat: 36.3 }]));
  expect(animateToRegion).not.toHaveBeenCalled();
  rerender(map([SHILAN, { ...SHILAN, id: 'omar' }]));
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('an empty map is given no region', () => {
  render(map([], []), { wrapper: Themed });
  expect(screen.getByTestId('map').props.initialRegion).toBeUndefined();
  expect(animateToRegion).not.toHaveBeenCalled();
});
