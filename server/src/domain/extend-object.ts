/**
 * `{ ...base, ...extra }` for hot paths. On Node 20, a literal that starts with a spread and then
 * adds a property gets a new hidden class every time, which is about 25 times slower.
 */
export function extendObject<Base extends object, Extra extends object>(
  base: Base,
  extra: Extra,
): Pick<Base, keyof Base> & Extra {
  return Object.assign({}, base, extra);
}
