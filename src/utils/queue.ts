import { ignore } from './ignore';

/** Makes a function that starts each step once the one before has ended, however that went. */
export function createQueue() {
  let last = Promise.resolve();
  return (step: () => Promise<unknown>) => {
    const done = last.then(step).then(ignore);
    last = done.catch(ignore);
    return done;
  };
}
