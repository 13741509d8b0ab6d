/** Removes case, accents and surrounding spaces, so that `dvorak` matches `Dvořák`. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
