/** Turns `[[value, prefixes]]` into a function giving the value of a PIN's longest listed prefix. */
export function byLongestPrefix(entries) {
  const values = new Map(
    entries.flatMap(([value, prefixes]) => prefixes.map((prefix) => [prefix, value])),
  );
  return (pin) => {
    for (let length = pin.length; length > 0; length -= 1) {
      const value = values.get(pin.slice(0, length));
      if (value !== undefined) return value;
    }
    return undefined;
  };
}

/** The value that occurs most often. Of equals, the one that got there first. */
export function commonest(values) {
  const counts = new Map();
  let best = values[0];
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
    if (counts.get(value) > counts.get(best)) best = value;
  }
  return best;
}
