export function writesDayFirst(languageTag: string): boolean {
  const date = new Date(2000, 11, 31).toLocaleDateString(languageTag, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
  return date.indexOf('31') < date.indexOf('12');
}
