/** Cuts out the middle, and keeps more of the end, where the labels of one trial differ. */
export function abbreviateLabel(label: string, maxLength: number): string {
  if (label.length <= maxLength) return label;
  const headLength = Math.floor((maxLength - 1) / 3);
  return `${label.slice(0, headLength)}…${label.slice(headLength + 1 - maxLength)}`;
}
