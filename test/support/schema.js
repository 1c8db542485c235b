// TDLib drops unknown fields silently, so requests and hand-built updates are
// checked against the types generated from its pinned schema.
import { readFileSync } from 'node:fs';

const source = readFileSync(
  require.resolve('@prebuilt-tdlib/types/tdlib-types.d.ts'),
  'utf8',
).replace(/\s*\/\*[^]*?\*\//g, '');

const classes = new Map();
const unions = new Map();
for (const [, name, body] of source.matchAll(
  /export type (\S+) =([^]*?)(?=export type)/g,
)) {
  if (body.includes('{')) {
    const fields = [...body.matchAll(/(\w+)(\??): (.+),/g)].filter(
      ([, field]) => field !== '_',
    );
    classes.set(
      name,
      new Map(
        fields.map(([, field, optional, type]) => [field, { type, optional }]),
      ),
    );
  } else {
    unions.set(name, body.match(/[\w$]+/g));
  }
}

export const membersOf = union => unions.get(union);
export const fieldsOf = name => classes.get(name);

export const itemTypeOf = type => /^(?:Readonly)?Array<(.+)>$/.exec(type)?.[1];
const ZEROS = { number: 0, string: '', boolean: false };

/** Throws unless `value` has exactly the shape of `type`. */
export function check(value, type, path = type) {
  const options = type.split(' | ');
  if (itemTypeOf(type) && Array.isArray(value)) {
    return value.forEach((item, index) =>
      check(item, itemTypeOf(type), `${path}[${index}]`),
    );
  }
  if (options.includes(value === null ? 'null' : typeof value))
    return undefined;
  const name = (unions.get(options[0]) ?? options).find(
    each => each.replace('$Input', '') === value?._,
  );
  if (!name) throw new Error(`${path} is not a ${type}`);
  const fields = classes.get(name);
  for (const field of new Set([...fields.keys(), ...Object.keys(value)])) {
    if (field === '_') continue;
    const slot = fields.get(field);
    if (!slot) throw new Error(`${path} has no field ${field}`);
    if (value[field] !== undefined || !slot.optional)
      check(value[field], slot.type, `${path}.${field}`);
  }
  return undefined;
}

const zeroOf = type =>
  itemTypeOf(type) ? [] : (ZEROS[type] ?? td(unions.get(type)?.[0] ?? type));

/** A TDLib object with every required field that is not given set to its zero. */
export function td(name, given = {}) {
  const object = { _: name, ...given };
  for (const [field, { type, optional }] of classes.get(name)) {
    if (!optional) object[field] ??= zeroOf(type);
  }
  check(object, name);
  return object;
}

const renameKeys = (from, to) => (_, value) =>
  value?.[from] === undefined
    ? value
    : Object.fromEntries(
        Object.entries(value).map(([key, each]) => [
          key === from ? to : key,
          each,
        ]),
      );

export const toWire = objects =>
  JSON.stringify(objects, renameKeys('_', '@type'));

/** Reads and checks a request as the adapter sent it. */
export function readRequest(json) {
  const { '@extra': id, ...request } = JSON.parse(
    json,
    renameKeys('@type', '_'),
  );
  check(request, '$Function');
  return { id, request };
}
