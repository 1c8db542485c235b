const BLOCK = /^\s*<(think|thinking|thought)>[^]*?(<\/\1>|$)/;
const HALF_A_TAG = /^\s*<[a-z]*$/;
/** Some model servers put the opening tag in their own prompt, so only this one comes. */
const LONE_END = '\n</think>';

/** For models that think aloud in the answer's own text. */
export function withoutReasoning(text: string) {
  if (HALF_A_TAG.test(text)) return '';
  const block = BLOCK.exec(text);
  if (block) return text.slice(block[0].length);
  const end = text.indexOf(LONE_END);
  return end < 0 ? text : text.slice(end + LONE_END.length);
}
