import fc from 'fast-check';
import { fieldsOf, itemTypeOf, membersOf } from './schema';

const MAX_DEPTH = 7;
const TEXTS = [
  '',
  ' ',
  'a',
  '12',
  'AAAA',
  'שלום 🐦',
  '<b>{{name}}</b>',
  '__proto__',
  'x\n'.repeat(40),
];
const NUMBERS = [0, 1, 2, 7, -1, 640, 2 ** 31 - 1];
/** The types call these strings, and TDLib always writes them in base64. */
const BYTES = ['data', 'waveform', 'key_hash'];

/** Draws objects of any TDLib type, with optional parts and odd values mixed in. */
export function createSchemaSampler() {
  const rolls = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), 1)[0];
  const pick = choices => choices[rolls.next().value % choices.length];

  function sample(type, given = {}, depth = 0) {
    if (itemTypeOf(type))
      return Array.from(
        { length: depth < MAX_DEPTH ? pick([0, 1, 1, 3]) : 0 },
        () => sample(itemTypeOf(type), given, depth + 1),
      );
    const name = pick(membersOf(type) ?? type.split(' | '));
    if (name === 'null') return null;
    if (name === 'string') return pick(TEXTS);
    if (name === 'number') return pick(NUMBERS);
    if (name === 'boolean') return pick([true, false]);
    if (membersOf(name)) return sample(name, given, depth);
    const object = {
      _: depth > 2 * MAX_DEPTH ? (membersOf(type)?.[0] ?? name) : name,
    };
    for (const [field, slot] of fieldsOf(object._)) {
      if (slot.optional && (depth >= MAX_DEPTH || pick([true, false])))
        continue;
      if (slot.type === typeof given[field]) object[field] = given[field];
      else if (slot.type === 'string' && BYTES.includes(field))
        object[field] = pick(['', 'AAAA', '/w==']);
      else object[field] = sample(slot.type, given, depth + 1);
    }
    return object;
  }
  return sample;
}
