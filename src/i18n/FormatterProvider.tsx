import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from './formatter';

interface FormatterProviderProps {
  uses24HourClock: boolean;
  children: ReactNode;
}

const FormatterContext = createContext<Formatter | null>(null);

/** Must be rendered inside react-i18next's `I18nextProvider`. */
export function FormatterProvider({
  uses24HourClock,
  children,
}: FormatterProviderProps) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const formatter = useMemo(
    () => createFormatter({ language, t }, uses24HourClock),
    [language, t, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider ancestor.');
  }
  return formatter;
}
