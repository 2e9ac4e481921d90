/** Builds one screen-reader label from the parts that are present. */
export function joinLabels(...labels: (string | false | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
