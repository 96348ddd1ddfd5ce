import { setupListeners } from '@reduxjs/toolkit/query/react';
import { persistStore, type Persistor } from 'redux-persist';
import { i18n } from '../i18n/i18n';
import { phoneLanguage } from '../i18n/languages';
import { matchDirection } from '../services/language/direction';
import { startServices, type Services } from '../services/services';
import { stopAll, watched, whenOn } from '../services/watched';
import type { Device, Unsubscribe } from '../types/device';
import { followAccount } from './follow-account';
import { createAnswerKeeper } from './kept-answers';
import { createStore, type Store } from './store';

export interface Runtime {
  device: Device;
  store: Store;
  services: Services;
  stop(): void;
}

/** Starts all that runs below the screens. It waits for the disk, never the network. */
export async function startRuntime(device: Device): Promise<Runtime> {
  const storage = await device.openStorage();
  const keeper = createAnswerKeeper(storage, device.clock);
  const store: Store = createStore(storage, () => services, keeper.middleware);
  const persistor = await rehydrate(store);

  const preferences = () => store.getState().preferences;
  const chosenLanguage = () =>
    preferences().language ?? phoneLanguage(device.locale.preferred());
  const language = watched(chosenLanguage());
  const shiftReminders = watched(preferences().reminders);

  async function applyLanguage() {
    await i18n.changeLanguage(language.get());
    // The choice has to be on disk before any restart.
    await persistor.flush();
    await matchDirection(device, storage, language.get());
  }
  await applyLanguage();
  // First in line, so that services word their notices in the new language.
  language.subscribe(() => applyLanguage().catch(services.report));

  const services: Services = await startServices(device, storage, {
    language,
    shiftReminders,
  });

  let leaveAccount: Unsubscribe | undefined;
  function onAccount() {
    const account = services.account.get();
    leaveAccount?.();
    leaveAccount = account ? followAccount(store, account, keeper) : undefined;
  }

  let applied = preferences();
  function onPreferences() {
    if (applied !== preferences()) {
      applied = preferences();
      language.set(chosenLanguage());
      shiftReminders.set(applied.reminders);
    }
  }

  const stop = stopAll([
    services.stop,
    services.account.subscribe(onAccount),
    store.subscribe(onPreferences),
    refetchOnReturn(store, services),
  ]);
  onAccount();
  return { device, store, services, stop };
}

function rehydrate(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** A phone in a pocket changes networks all day, and nobody is looking at it. */
function refetchOnReturn(
  store: Store,
  { foreground, online }: Services,
): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) =>
    stopAll([
      whenOn(foreground, () => dispatch(onFocus())),
      whenOn(online, () => foreground.get() && dispatch(onOnline())),
    ]),
  );
}
