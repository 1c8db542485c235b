// JSON from outside varies, and a missing or odd field must read as empty.

type Path = (string | number)[];

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const valueAt = (json: unknown, ...path: Path) =>
  path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), json);

export function textAt(json: unknown, ...path: Path) {
  const value = valueAt(json, ...path);
  return typeof value === 'string' ? value : '';
}

export function listAt(json: unknown, ...path: Path): unknown[] {
  const value = valueAt(json, ...path);
  return Array.isArray(value) ? value : [];
}
