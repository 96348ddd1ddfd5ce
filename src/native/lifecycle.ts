import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Restart from 'react-native-restart';
import type { Lifecycle } from '../types/device';

export const lifecycle: Lifecycle = {
  // iOS is "inactive" under a system prompt, while the app is still in view.
  isForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const foreground = state !== 'background';
      if (foreground !== wasForeground) {
        wasForeground = foreground;
        listener(foreground);
      }
    });
    return () => subscription.remove();
  },
  hideSplash: () => BootSplash.hide({ fade: true }),
  restart: () => Restart.restart(),
};
