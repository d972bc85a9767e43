import fc from 'fast-check';

const fragment = fc.oneof(
  fc.uint8Array({maxLength: 4}),
  fc
    .constantFrom('\r\n', ' ', '0', '-1', '99999', '1e3', '/', ' '.repeat(2000))
    .map((text) => Buffer.from(text)),
);

/** Copies of `original`, each with a few stretches cut, replaced or added. */
const mutationsOf = (original) =>
  fc
    .array(fc.tuple(fc.nat(original.length), fc.nat(4), fragment), {
      minLength: 1,
      maxLength: 4,
    })
    .map((edits) =>
      edits.reduce(
        (bytes, [at, cut, added]) =>
          Buffer.concat([
            bytes.subarray(0, at),
            added,
            bytes.subarray(at + cut),
          ]),
        original,
      ),
    );

export {mutationsOf};
