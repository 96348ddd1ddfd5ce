export function portraitUrl(person: number): string {
  return new URL(`../portraits/person-${person}_1.jpg`, import.meta.url).href;
}
