import fc from 'fast-check';
import { td } from './schema';

/** Characters of several code points, and text that looks like markup. */
export const anyFragment = fc.oneof(
  fc.constantFrom('word', ' ', '\n', 'e', '\u0301', '🎉', '👩‍👩‍👧', '🇮🇹', 'שלום'),
  fc.constantFrom('<m1>', '</m1>', '<m2/>', '<', '/', 'm', '1', '>', '"', '\\'),
);

const anyEntityType = fc
  .constantFrom('Bold', 'Italic', 'Spoiler', 'Code', 'Mention', 'TextUrl')
  .map(kind =>
    td(
      `textEntityType${kind}`,
      kind === 'TextUrl' ? { url: 'https://hidden.example/' } : {},
    ),
  );

/** A TDLib text whose entities nest and overlap in any way. */
export const anyFormattedText = fc
  .tuple(
    fc.array(anyFragment, { minLength: 1, maxLength: 40, size: 'max' }),
    fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 6 }), anyEntityType)),
  )
  .map(([fragments, spans]) =>
    td('formattedText', {
      text: fragments.join(''),
      entities: spans.map(([place, count, type]) => {
        const first = place % fragments.length;
        return td('textEntity', {
          type,
          offset: fragments.slice(0, first).join('').length,
          length: fragments.slice(first, first + count).join('').length,
        });
      }),
    }),
  );
