import { createInstance, type TFunction } from 'i18next';

import { de } from './de';
import { en } from './en';
import { FORMATTERS, type Formatter } from './formatter';
import type { Language } from './languages';
import { roundToHundredths } from '../law/rounding';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The texts and formats of one language. */
export interface Locale extends Formatter {
  language: Language;
  t: TFunction;
}

export const i18n = createInstance();

i18n.init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLocale(language: Language): Locale {
  return { ...FORMATTERS[language], language, t: i18n.getFixedT(language) };
}

/** Registers the interpolation format `{{value, name}}`. */
function addFormat<Value>(
  name: string,
  formatValue: (value: Value, language: Language) => string,
): void {
  i18n.services.formatter?.add(name, (value, language) => formatValue(value, language as Language));
}

addFormat<number>('number', (value, language) => FORMATTERS[language].formatNumber(value));
addFormat<number>('money', (value, language) => FORMATTERS[language].formatMoney(value));
addFormat<string>('date', (value, language) => FORMATTERS[language].formatDate(value));
addFormat<string>('dayMonth', (value, language) => FORMATTERS[language].formatDayMonth(value));
addFormat<number>('days', (value, lng) =>
  i18n.t('common.days', { count: roundToHundredths(value), lng }),
);
