export const SIDE_MARGIN = 20;
/** Sheets, and screens with one column, are no wider than this. */
export const COLUMN_WIDTH = 540;
export const TABLET_WIDTH = 768;
export const MOTION_MS = 200;
/** A second tap this soon and this near was on its way before the owner could see what the first had done. */
export const DOUBLE_TAP = { ms: 350, points: 32 };

export const COLUMN_LIST = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  gap: 12,
  paddingHorizontal: SIDE_MARGIN,
  paddingTop: 4,
  paddingBottom: SIDE_MARGIN,
} as const;
