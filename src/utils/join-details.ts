/** Builds one line, such as a row's subtitle, from the details that are present. */
export function joinDetails(
  ...details: (string | number | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
