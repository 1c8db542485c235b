// mtcute's own reader cannot read method calls, so this codec walks its schema.
import { createRequire } from 'node:module';
import { unzipSync } from 'node:zlib';
import type { Long, mtp, tl } from '@mtcute/core';
import {
  TlBinaryReader,
  TlBinaryWriter,
  TlSerializationCounter,
  __tlWriterMap,
} from '@mtcute/core/utils.js';

/** An mtcute type as this codec reads it. */
export type In<T> = T extends Long
  ? bigint
  : T extends Uint8Array
    ? Buffer
    : T extends object
      ? { [K in keyof T]: In<T[K]> }
      : T;

/** An mtcute type as this codec writes it: omitted fields become zero or empty. */
export type Out<T> = T extends Long
  ? bigint
  : T extends (infer Item)[]
    ? Out<Item>[]
    : T extends { _: infer Name }
      ? { _: Name } & { [K in keyof T]?: Out<T[K]> }
      : T;

interface GzipPacked {
  _: 'mt_gzip_packed';
  data: Uint8Array;
}
type WireObject = tl.TlObject | mtp.TlObject | GzipPacked;
export type Outgoing = Out<WireObject>;

interface Slot {
  type?: string;
  typeModifiers?: {
    predicate?: string;
    isVector?: boolean;
    isBareVector?: boolean;
    isBareType?: boolean;
  };
}
interface Field extends Slot {
  name: string;
}
interface Entry extends Slot {
  name: string;
  id: number;
  arguments: Field[];
}
type Fields = Record<string, unknown>;
type Writer = TlBinaryWriter | TlSerializationCounter;

const require = createRequire(import.meta.url);
const api: {
  l: number;
  e: Entry[];
} = require('@mtcute/core/tl/api-schema.json');
const service: Entry[] = require('@mtcute/core/tl/mtp-schema.json');
const gzipPacked: Entry = {
  name: 'mt_gzip_packed',
  id: 0x3072cfa1,
  arguments: [{ name: 'data', type: 'bytes' }],
};
const entries = [...api.e, ...service, gzipPacked].map(entry => ({
  ...entry,
  arguments: entry.arguments.map(field => ({
    ...field,
    name: field.name.replace(/_(.)/g, (_, next: string) => next.toUpperCase()),
  })),
}));
const byId = new Map(entries.map(entry => [entry.id, entry]));
const byName = new Map(entries.map(entry => [entry.name, entry]));

export const LAYER = api.l;

const ZERO = {
  int: 0,
  int53: 0,
  double: 0,
  string: '',
  bytes: Buffer.alloc(0),
  int128: Buffer.alloc(16),
  int256: Buffer.alloc(32),
};
const isScalar = (type = ''): type is keyof typeof ZERO => type in ZERO;
const flagOf = (field: Field) => field.typeModifiers?.predicate?.split('.');

export const int32 = (value: number) =>
  Buffer.from(Uint32Array.of(value).buffer);
export const int64 = (value: bigint) =>
  Buffer.from(BigInt64Array.of(value).buffer);

function readValue(reader: TlBinaryReader, type?: string): unknown {
  if (type === 'long') return Buffer.from(reader.raw(8)).readBigInt64LE();
  if (type === 'Bool') return reader.boolean();
  if (!isScalar(type)) return readObject(reader);
  const value = reader[type]();
  return value instanceof Uint8Array ? Buffer.from(value) : value;
}

function readObject(reader: TlBinaryReader): unknown {
  const id = reader.uint();
  if (id === gzipPacked.id) return decode(unzipSync(reader.bytes()));
  const entry = byId.get(id);
  if (!entry) throw new Error(`unknown constructor 0x${id.toString(16)}`);
  const object: Fields = { _: entry.name };
  const flags: Record<string, number> = {};
  for (const field of entry.arguments) {
    const { name, type, typeModifiers } = field;
    const flag = flagOf(field);
    if (flag && !(flags[flag[0]] & (1 << Number(flag[1])))) continue;
    if (type === '#') flags[name] = reader.uint();
    else if (type === 'true') object[name] = true;
    else if (!typeModifiers?.isVector) object[name] = readValue(reader, type);
    else object[name] = reader.vector(() => readValue(reader, type));
  }
  return object;
}

function writeValue(writer: Writer, slot: Slot, value: unknown): void {
  const { type, typeModifiers: { isVector, isBareVector, isBareType } = {} } =
    slot;
  if (isVector || isBareVector) {
    const item = { type, typeModifiers: { isBareType } };
    const writeItem = (each: unknown) => writeValue(writer, item, each);
    writer.vector(writeItem, (value ?? []) as unknown[], isBareVector);
  } else if (type === 'long') writer.raw(int64((value ?? 0n) as bigint));
  else if (type === 'Bool') writer.boolean(Boolean(value));
  else if (isScalar(type)) writer[type]((value ?? ZERO[type]) as never);
  else writeObject(writer, slot, (value ?? {}) as Fields);
}

function writeObject(writer: Writer, slot: Slot, object: Fields) {
  const isBare = slot.typeModifiers?.isBareType;
  const entry = byName.get(String(object._));
  if (!entry || (slot.type && !isBare && entry.type !== slot.type)) {
    throw new Error(`expected ${slot.type}, got ${String(object._)}`);
  }
  if (!isBare) writer.uint(entry.id);
  const present = entry.arguments.filter(field => {
    const value = object[field.name];
    return (
      !flagOf(field) || (field.type === 'true' ? value : value !== undefined)
    );
  });
  const flags: Record<string, number> = {};
  for (const flag of present.map(flagOf)) {
    if (flag) flags[flag[0]] |= 1 << Number(flag[1]);
  }
  for (const field of present) {
    if (field.type === '#') writer.int(flags[field.name] ?? 0);
    else if (field.type !== 'true')
      writeValue(writer, field, object[field.name]);
  }
}

export const decode = <T extends WireObject>(bytes: Uint8Array) =>
  readObject(TlBinaryReader.manual(bytes)) as In<T>;

function serialise(slot: Slot, value: unknown) {
  const counter = new TlSerializationCounter(__tlWriterMap);
  writeValue(counter, slot, value);
  const writer = TlBinaryWriter.manual(counter.count);
  writeValue(writer, slot, value);
  return Buffer.from(writer.result());
}

export const encode = (object: Outgoing) => serialise({}, object);

/** Throws unless `result` has the type that `method` is declared to return. */
export const encodeResult = (method: string, result: unknown) =>
  serialise(byName.get(method) ?? {}, result);
