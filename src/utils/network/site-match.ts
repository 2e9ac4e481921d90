import type { NetworkSnapshot, Place } from '../../types';
import { isAddressInSubnet, isLinkLocalAddress } from './ip-subnet';
import { getKnownWifiName, listLanInterfaces } from './local-network';

const EVIDENCE_STRONGEST_FIRST = ['nameAndSubnet', 'name', 'subnet'] as const;

type SiteEvidence = (typeof EVIDENCE_STRONGEST_FIRST)[number];

interface KnownSite {
  hostId: string;
  place: Place;
}

export interface SiteMatch extends KnownSite {
  evidence: SiteEvidence;
}

function getEvidence(
  place: Place,
  wifiName: string | null,
  addresses: readonly string[],
): SiteEvidence | null {
  const matchesName = wifiName !== null && place.wifiNames.includes(wifiName);
  const matchesSubnet = place.subnets.some(subnet =>
    addresses.some(address => isAddressInSubnet(address, subnet)),
  );
  if (matchesName) {
    return matchesSubnet ? 'nameAndSubnet' : 'name';
  }
  return matchesSubnet ? 'subnet' : null;
}

/** The sites with the strongest evidence. With more than one, only the user can tell which. */
export function matchSites(
  sites: readonly KnownSite[],
  network: NetworkSnapshot,
): SiteMatch[] {
  const wifiName = getKnownWifiName(network);
  const addresses = listLanInterfaces(network)
    .map(({ address }) => address)
    .filter(address => !isLinkLocalAddress(address));
  const matches = sites.flatMap(site => {
    const evidence = getEvidence(site.place, wifiName, addresses);
    return evidence ? [{ ...site, evidence }] : [];
  });
  const strongestEvidence = EVIDENCE_STRONGEST_FIRST.find(evidence =>
    matches.some(match => match.evidence === evidence),
  );
  return matches.filter(match => match.evidence === strongestEvidence);
}

/** Place ids are unique only within one desktop. */
export function getSiteKey({ hostId, place }: KnownSite): string {
  return JSON.stringify([hostId, place.id]);
}
