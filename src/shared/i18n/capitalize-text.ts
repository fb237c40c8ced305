/** "today at 09:41" gives "Today at 09:41". */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
