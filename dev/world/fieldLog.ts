import type { Line } from './conversations';
import type { Person } from './people';

const BIRDS = [
  'curlews',
  'avocets',
  'redshanks',
  'linnets',
  'little egrets',
  'brent geese',
  'skylarks',
];
const PLACES = [
  'by the sluice',
  'from the north hide',
  'over the reedbed',
  'on the shingle',
  'behind the sea wall',
];
const REMARKS: Partial<string[]> = [
  'Lovely light.',
  'They all went up together when a harrier came through, circled twice and settled exactly where they had been.',
  undefined,
  'One has a yellow ring on its left leg. Has anyone seen it before?',
];
const MINUTES_APART = 170;

/** A long history of numbered notes of mixed lengths. */
export const fieldLog = (authors: Person[], length: number) =>
  Array.from({ length }, (_, index): Line => {
    const sighting = `No. ${index + 1}: ${2 + ((index * 17) % 41)} ${BIRDS[index % 7]} ${PLACES[index % 5]}.`;
    const author = authors[Math.floor(index * 0.8) % authors.length];
    return [
      (length - index + 1) * MINUTES_APART,
      author,
      `${sighting} ${REMARKS[index % 9] ?? ''}`.trim(),
    ];
  });
