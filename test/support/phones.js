let count = 0;

/** A number that no other test uses, under a calling code that no country has. */
export const nextPhone = () =>
  `+999${String(process.pid).padStart(7, '0')}${String(++count).padStart(3, '0')}`;
