import {
  useAddPasskeyMutation,
  usePasskeysQuery,
  useRemovePasskeyMutation,
} from '../redux/endpoints/profile';
import { outcomeOf, useRemote } from './useRemote';
import { useDevice } from './useRuntime';

export function usePasskeys() {
  const device = useDevice();
  const [add] = useAddPasskeyMutation();
  const [remove] = useRemovePasskeyMutation();
  return {
    supported: device.passkeys.isSupported(),
    passkeys: useRemote(usePasskeysQuery()),
    add: () => outcomeOf(add()),
    remove: (id: string) => outcomeOf(remove(id)),
  };
}
