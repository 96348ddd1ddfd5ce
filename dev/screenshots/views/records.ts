import type { View } from './view';

export const RECORD_VIEWS: View[] = [];
