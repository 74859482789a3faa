/** Keeps the first character of `name`. The mask has a fixed length, so that it does not reveal the name's. */
export function maskCustomerName(name: string): string {
  const [initial = ''] = Array.from(name.trim().normalize('NFC'));
  return `${initial}**`;
}
