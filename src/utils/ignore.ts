/** For results and failures that change nothing for the user. */
export function ignore() {}
