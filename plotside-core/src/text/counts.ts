const INTEGER_FORMAT = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
