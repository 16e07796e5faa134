type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/**
 * A value equal to `next`, made of `previous`'s own objects wherever the two agree. Views draw
 * again only what is a new object, so a reload costs them no more than what it changed.
 */
export function keepUnchanged<T>(previous: unknown, next: T): T {
  if (previous === next || !hasFields(previous) || !hasFields(next)) return next;
  if (previous.constructor !== next.constructor) return next;

  const keys = Object.keys(next);
  const merged: Fields = Array.isArray(next) ? [] : Object.create(Object.getPrototypeOf(next));
  let isSame = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = keepUnchanged(previous[key], next[key]);
    isSame &&= key in previous && merged[key] === previous[key];
  }
  return (isSame ? previous : merged) as T;
}
