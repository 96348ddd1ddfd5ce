import { THEMES } from '../themes/themes';

/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON = 'ic_notification';
export const NOTIFICATION_COLOR = THEMES.dark.colors.primary;
