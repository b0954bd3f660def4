import { createThemedStyles } from '@/providers/ThemeProvider';

/** The marks that both the day strips and the legend draw. */
export const useMarkStyles = createThemedStyles((colors) => ({
  band: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.sunken },
  selection: { borderWidth: 2, borderColor: colors.primary },
  schoolBar: { height: 2.5, borderRadius: 2, backgroundColor: colors.school },
  todayDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
