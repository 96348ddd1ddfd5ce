import { act, renderHook } from '@testing-library/react-native';
import { owner } from '../../test/phone/fakes/permissions';
import { createPermissions } from '../native/permissions';
import { watched } from '../services/watched';
import { usePermission } from './usePermission';
import { RuntimeContext } from './useRuntime';

test('a block lasts until "Ask every time" is chosen in the settings', async () => {
  const foreground = watched(true);
  const runtime = {
    device: { permissions: createPermissions() },
    services: { foreground, account: watched(null) },
  };
  const { result } = renderHook(() => usePermission('location'), {
    wrapper: props => <RuntimeContext value={runtime} {...props} />,
  });
  const comeBack = () =>
    act(async () => {
      foreground.set(false);
      foreground.set(true);
    });

  owner.allows = [];
  await act(() => result.current.request());
  await comeBack();
  expect(result.current.status).toBe('blocked');

  await result.current.openSettings();
  owner.refused.clear();
  await comeBack();
  expect(result.current.status).toBe('denied');
});
