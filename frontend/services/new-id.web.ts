/** A version 4 UUID. `crypto.randomUUID` is missing from pages served over plain HTTP, as by `local --lan`. */
export function newId(): string {
  const hex = Array.from(crypto.getRandomValues(new Uint8Array(30)), (byte) => (byte % 16).toString(16)).join('');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
