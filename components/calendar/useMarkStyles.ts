import { createThemedStyles } from '@/providers/ThemeProvider';

export const SCHOOL_BAR_HEIGHT = 2.5;

/** The marks that both the day strips and the legend draw. */
export const useMarkStyles = createThemedStyles((colors) => ({
  band: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.sunken },
  selection: { borderWidth: 2, borderColor: colors.primary },
  schoolBar: { height: SCHOOL_BAR_HEIGHT, borderRadius: 2, backgroundColor: colors.school },
  todayDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
