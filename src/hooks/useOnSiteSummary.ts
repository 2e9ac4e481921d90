import { useTranslation } from 'react-i18next';
import { selectSiteMatches } from '../redux';
import { useStoreSelector } from './useStoreSelector';

/** One line on where the phone is, such as "At Studio". It probes nothing. */
export function useOnSiteSummary(): string {
  const { t } = useTranslation();
  const matches = useStoreSelector(selectSiteMatches);
  const [match] = matches;
  if (!match) {
    return t('onSite.unknownSite.title');
  }
  if (matches.length > 1) {
    return t('onSite.summary.ambiguous', { siteCount: matches.length });
  }
  return t(
    match.evidence === 'subnet'
      ? 'onSite.summary.maybeAt'
      : 'onSite.summary.at',
    { name: match.place.name },
  );
}
