import type { Content } from './model';

type Entity = NonNullable<Content['entities']>[number];

/** Builds a formatted message from plain parts and `[text, entity]` parts. */
export function styled(...parts: (string | [string, Entity])[]) {
  let text = '';
  const entities: Entity[] = [];
  for (const part of parts) {
    const [words, kind] = typeof part === 'string' ? [part] : part;
    if (kind)
      entities.push({ ...kind, offset: text.length, length: words.length });
    text += words;
  }
  return { text, entities };
}
