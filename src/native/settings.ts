import { Platform } from 'react-native';
import { Config } from 'react-native-config';

/** The values of `.env.phone`, as they were built into the app. */
export function readSettings() {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error('API_URL in .env.phone must be an http or https address.');
  }
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return { apiUrl, hasMapsKey: Boolean(mapsKey?.trim()) };
}
