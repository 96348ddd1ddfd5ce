import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Services } from '../services/services';
import type { KeyValueStore } from '../types/device';
import { api } from './api';
import { preferencesSlice } from './preferences';

export type Store = ReturnType<typeof createStore>;
export type StoreState = ReturnType<Store['getState']>;

export function createStore(
  storage: KeyValueStore,
  services: () => Services,
  keeper: Middleware,
) {
  const preferences = persistReducer(
    {
      key: preferencesSlice.name,
      version: 1,
      timeout: 0,
      storage: {
        getItem: async (key: string) => storage.get(key),
        setItem: async (key: string, value: string) => storage.set(key, value),
        removeItem: async (key: string) => storage.remove(key),
      },
    },
    preferencesSlice.reducer,
  );

  return configureStore({
    reducer: { preferences, [api.reducerPath]: api.reducer },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both would walk two months of history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keeper, api.middleware),
  });
}
