export function writesDayFirst(languageTag: string): boolean {
  const date = new Date(2000, 11, 31).toLocaleDateString(languageTag, { calendar: 'gregory' });
  const placeOf = (part: number) => date.indexOf(part.toLocaleString(languageTag));
  return placeOf(31) < placeOf(12);
}
