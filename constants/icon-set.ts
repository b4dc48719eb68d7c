import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '@/assets/icon-font/glyph-map.json';

/** The Material Design Icons that the app uses. After using another, run `npm run icon-font`. */
export const IconSet = createIconSet(
  glyphMap,
  'sunpatch-icons',
  require('@/assets/icon-font/icons.ttf'),
);
