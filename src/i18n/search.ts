/** Letters that Arabic and Sorani keyboards write differently in the same name. */
const LOOK_ALIKES = ['اأإآ', 'كک', 'يیىێ', 'هةەھ', 'وۆ', 'رڕ', 'لڵ'];
const UNSPOKEN_MARKS = /[\u064b-\u0652\u0640\u200c-\u200f]/g;

/** Whether a name holds every word typed, whatever the case or keyboard. */
export function matchesSearch(name: string, search: string): boolean {
  const folded = fold(name);
  return fold(search)
    .split(/\s+/)
    .every(word => folded.includes(word));
}

function fold(text: string): string {
  return Array.from(
    text.toLowerCase().replace(UNSPOKEN_MARKS, ''),
    letter => LOOK_ALIKES.find(group => group.includes(letter))?.[0] ?? letter,
  ).join('');
}
