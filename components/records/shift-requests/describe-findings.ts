import type { AssignmentFinding } from '@/api/generated';

/** "Already rostered, 9:00 am – 1:00 pm · On leave" */
export function describeFindings(findings: AssignmentFinding[]): string {
  return findings.map((finding) => finding.message).join(' · ');
}

/** "Marked unavailable, and 2 more", for a list row. */
export function summarizeFindings(findings: AssignmentFinding[]): string {
  const firstMessage = describeFindings(findings.slice(0, 1));
  return findings.length > 1 ? `${firstMessage}, and ${findings.length - 1} more` : firstMessage;
}
