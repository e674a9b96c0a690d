/** "de" before a place's name: "de Lyon", "d’Orléans", "du Havre", "des Lilas". */
export function withDe(name: string): string {
  if (name.startsWith('Le ')) return `du ${name.slice(3)}`;
  if (name.startsWith('Les ')) return `des ${name.slice(4)}`;
  return /^[AEIOUŒ]/.test(name.normalize('NFD')) ? `d’${name}` : `de ${name}`;
}
