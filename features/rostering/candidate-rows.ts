import type { ShiftCandidate } from '@/api/generated';

export type CandidateListRow =
  | { type: 'heading'; id: string; title: string }
  | { type: 'candidate'; id: string; candidate: ShiftCandidate; isTopMatch: boolean };

const BEST_MATCHES = 'Best matches';

function getGroupTitle({ violations, warnings }: ShiftCandidate): string {
  if (violations.length > 0) return 'Not free';
  return warnings.length > 0 ? 'Check first' : BEST_MATCHES;
}

/** Adds a heading before each group. The server's ranking keeps a group contiguous. */
export function groupCandidates(candidates: ShiftCandidate[]): CandidateListRow[] {
  const rows: CandidateListRow[] = [];
  let currentTitle: string | undefined;
  for (const candidate of candidates) {
    const title = getGroupTitle(candidate);
    const isTopMatch = rows.length === 0 && title === BEST_MATCHES;
    if (title !== currentTitle) rows.push({ type: 'heading', id: title, title });
    currentTitle = title;
    rows.push({ type: 'candidate', id: candidate.workerId, candidate, isTopMatch });
  }
  return rows;
}
