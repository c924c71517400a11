/** A string matches an accessible name that equals it, or starts with it and a comma, as "Mia" does "Mia, $10.00". */
export function createNamePattern(name: string | RegExp) {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`) : name;
}
