/** State is immutable, so a result holds for as long as its input object lives. */
export function memoizeByIdentity<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, { value: Result }>();
  return (input) => {
    const result = results.get(input) ?? { value: compute(input) };
    results.set(input, result);
    return result.value;
  };
}
