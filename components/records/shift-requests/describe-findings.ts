import type { AssignmentFinding } from '@/api/generated';

/** "Already rostered, 9:00 am – 1:00 pm · On leave" */
export function describeFindings(findings: AssignmentFinding[]): string {
  return findings.map((finding) => finding.message).join(' · ');
}
