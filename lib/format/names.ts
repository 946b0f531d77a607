export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export const ROLE_LABELS = { worker: 'Support worker', coordinator: 'Coordinator' };

/** "NDIS number 430 123 456" */
export function formatNdisNumber(digits: string): string {
  return `NDIS number ${digits.replace(/(\d{3})(?=\d)/g, '$1 ')}`;
}
