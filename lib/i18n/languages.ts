export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCode: string | null,
): Language {
  if (preference !== 'device') return preference;
  return deviceLanguageCode === 'de' ? 'de' : 'en';
}
