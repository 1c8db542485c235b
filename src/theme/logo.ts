/** The bird, on a square of `size`. The wing and eye are holes in the body. */
export const logo = {
  size: 96,
  path: [
    'M17 68 44 35c3-7 8-10 15-10 6 0 10 3 12 8l9 4-9 4c1 18-10 29-26 29H18q-2 0-1-2Z',
    'M33 61c13 1 22-5 23-16-5-2-10 1-13 4Z',
    'M59.5 35a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0 -5 0Z',
  ].join(''),
};
