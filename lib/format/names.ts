export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export const ROLE_LABELS = { worker: 'Support worker', coordinator: 'Coordinator' };
