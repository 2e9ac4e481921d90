export { createI18n } from './create-i18n';
export { createFormatter, type Formatter } from './formatter';
export { FormatterProvider, useFormatter } from './FormatterProvider';
export { LANGUAGES, resolveLanguage } from './languages';
