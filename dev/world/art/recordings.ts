// The files that encode.ts makes.
export const FLIGHT = {
  name: 'flight.mp4',
  variant: 2,
  w: 480,
  h: 480,
  duration: 4,
};
export const CALL = { name: 'call.ogg', duration: 7 };
export const TUNE = { name: 'tune.mp3', duration: 8 };
