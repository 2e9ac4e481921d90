import type { AlertMessage } from '../../types';
import { matchesSearchQuery, type SearchQuery } from '../search-query';

interface MessageSearchResult {
  /** The first `limit` matches, newest first. */
  matches: AlertMessage[];
  hasMoreMatches: boolean;
}

/** Of the first `scannedCount` messages, only those at `candidateIndexes` can match. */
interface ScanProgress {
  candidateIndexes: number[];
  scannedCount: number;
}

interface Scan extends ScanProgress {
  foldedQuery: string;
  messages: readonly AlertMessage[];
}

const NO_PROGRESS: ScanProgress = { candidateIndexes: [], scannedCount: 0 };

/** Carries `scan` over to a log that gained messages at its ends or lost its oldest. */
function rebaseScan(
  scan: Scan,
  messages: readonly AlertMessage[],
): ScanProgress {
  if (scan.messages === messages) {
    return scan;
  }
  const addedCount = messages.indexOf(scan.messages[0]!);
  if (addedCount < 0) {
    return NO_PROGRESS;
  }
  const scannedCount = Math.min(
    addedCount + scan.scannedCount,
    messages.length,
  );
  for (let index = addedCount; index < scannedCount; index++) {
    if (messages[index] !== scan.messages[index - addedCount]) {
      return NO_PROGRESS;
    }
  }
  const addedIndexes = Array.from({ length: addedCount }, (_, index) => index);
  const shiftedIndexes = scan.candidateIndexes
    .map(index => index + addedCount)
    .filter(index => index < scannedCount);
  return {
    candidateIndexes: addedIndexes.concat(shiftedIndexes),
    scannedCount,
  };
}

/**
 * Returns a search that stops after `limit` matches and resumes from the scan of the query's
 * longest known prefix, so typing a whole query passes over the log at most once.
 */
export function createMessageSearch() {
  // Each scan's query is a prefix of the next one's.
  let scans: Scan[] = [];

  return function searchMessages(
    messages: readonly AlertMessage[],
    query: SearchQuery,
    limit: number,
  ): MessageSearchResult {
    const foldedQuery = query.foldedText;
    const prefixScans = scans.filter(scan =>
      foldedQuery.startsWith(scan.foldedQuery),
    );
    const closestScan = prefixScans.at(-1);
    const progress = closestScan
      ? rebaseScan(closestScan, messages)
      : NO_PROGRESS;

    const matchIndexes = progress.candidateIndexes.filter(index =>
      matchesSearchQuery(messages[index]!.text, query),
    );
    let { scannedCount } = progress;
    // Rejects most messages without a function call, which is a third of the cost without a JIT.
    const lastWordPattern = query.patterns.at(-1) ?? /^/;
    // One match past `limit` tells whether there are more.
    while (scannedCount < messages.length && matchIndexes.length <= limit) {
      const { text } = messages[scannedCount]!;
      if (lastWordPattern.test(text) && matchesSearchQuery(text, query)) {
        matchIndexes.push(scannedCount);
      }
      scannedCount += 1;
    }

    scans = [
      ...prefixScans.filter(scan => scan.foldedQuery !== foldedQuery),
      { foldedQuery, messages, candidateIndexes: matchIndexes, scannedCount },
    ];
    return {
      matches: matchIndexes.slice(0, limit).map(index => messages[index]!),
      hasMoreMatches: matchIndexes.length > limit,
    };
  };
}
