/** User-facing messages by field name. An undefined value means that the field is valid. */
export type FieldErrors<Field extends string = string> = Partial<Record<Field, string>>;

export function hasFieldErrors(fieldErrors: FieldErrors): boolean {
  return Object.values(fieldErrors).some((message) => message !== undefined);
}
