// Text and mark pairs meet WCAG AA. `sun` is a text colour only on `hero`; `hairline` is
// decorative.
const light = {
  background: '#F8F4EC',
  surface: '#FFFFFF',
  sunken: '#ECE5D6',
  hairline: '#DDD5C4',
  outline: '#76807E',
  text: '#14282B',
  textMuted: '#4E6163',
  primary: '#0B4F55',
  onPrimary: '#FFFFFF',
  hero: '#0B3F45',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4D3D2',
  sun: '#FFC940',
  onSun: '#14282B',
  holiday: '#CC3D22',
  onHoliday: '#FFFFFF',
  planned: '#FFD766',
  plannedRing: '#855A00',
  onPlanned: '#14282B',
  taken: '#0B3F45',
  onTaken: '#FFFFFF',
  school: '#5B55D6',
  warning: '#FFEFC7',
  onWarning: '#664200',
  danger: '#AE2318',
  backdrop: '#0C1719',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0C1719',
  surface: '#152528',
  sunken: '#24383C',
  hairline: '#2E4448',
  outline: '#7C9294',
  text: '#F1EEE5',
  textMuted: '#A9BCBC',
  primary: '#8ADBD6',
  onPrimary: '#06282B',
  hero: '#11474D',
  onHero: '#FFFFFF',
  onHeroMuted: '#B4D3D2',
  sun: '#FFC940',
  onSun: '#14282B',
  holiday: '#F4765A',
  onHoliday: '#250A04',
  planned: '#4A3A0C',
  plannedRing: '#FFC940',
  onPlanned: '#FFE9AD',
  taken: '#B5EEEA',
  onTaken: '#06282B',
  school: '#8F8CFF',
  warning: '#3B2E0B',
  onWarning: '#FFDD8A',
  danger: '#FF9C8F',
  backdrop: '#000000',
};

export const PALETTES = { light, dark };
