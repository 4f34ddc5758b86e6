/** Colours by their job. Screens never name a shade, so dark mode needs no work of theirs. */
export const lightScheme = {
  page: '#FFFFFF',
  /** Cards, sheets and bars. */
  panel: '#FFFFFF',
  /** Fields, tracks and quiet blocks. */
  well: '#F6F1EC',
  line: '#EAE2DA',
  /** The edge of a control, at 3:1 against the page. */
  outline: '#94867B',
  backdrop: 'rgba(22, 14, 10, 0.55)',

  ink: '#211712',
  inkSoft: '#6A5C53',

  action: '#C2410C',
  actionWash: '#FFF3EC',
  onAction: '#FFFFFF',

  /** Status and savings. */
  good: '#17703F',
  goodWash: '#E8F5EC',
  onGood: '#FFFFFF',
  caution: '#8A5300',
  cautionWash: '#FFF4DC',
  bad: '#B42318',
  badWash: '#FDECEA',
  onBad: '#FFFFFF',

  /** The membership. */
  gold: '#7D5A0B',
  goldWash: '#FBF2D9',
  goldOnNight: '#EBC66E',

  /** The dark header, which is dark in both themes. */
  night: '#20140F',
  nightRaised: '#3A2B24',
  onNight: '#FFF9F4',
  onNightSoft: '#CDBDB2',
};

export type Colors = typeof lightScheme;
export type ColorName = keyof Colors;

export const darkScheme: Colors = {
  page: '#15100D',
  panel: '#211A16',
  well: '#2B221D',
  line: '#3A2F29',
  outline: '#85766B',
  backdrop: 'rgba(0, 0, 0, 0.7)',

  ink: '#F8F1EB',
  inkSoft: '#BBACA1',

  action: '#FB8A55',
  actionWash: '#3A1F12',
  onAction: '#271004',

  good: '#6FD39A',
  goodWash: '#16301F',
  onGood: '#082313',
  caution: '#F3BE5E',
  cautionWash: '#38290D',
  bad: '#FF9288',
  badWash: '#3D1A17',
  onBad: '#2E0906',

  gold: '#EBC66E',
  goldWash: '#33290F',
  goldOnNight: '#EBC66E',

  night: '#2A1C15',
  nightRaised: '#43322A',
  onNight: '#FFF9F4',
  onNightSoft: '#CDBDB2',
};
