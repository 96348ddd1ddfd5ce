/** How long the server keeps what it collects. The app tells employees so. */
export const POINT_RETENTION_DAYS = 30;
export const PHOTO_RETENTION_DAYS = 90;
