/** Whether at most one letter is wrong, missing, extra, or swapped with its neighbour. */
export function isWithinOneTypo(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;

  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index++;

  if (typed.length < word.length) return word.endsWith(typed.slice(index));
  if (typed.length > word.length) return typed.endsWith(word.slice(index));
  const isSwapped = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  return word.endsWith(typed.slice(index + (isSwapped ? 2 : 1)));
}
