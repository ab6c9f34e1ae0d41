/** Splits rows so that no statement has more values than a database takes. */
export const inChunks = <Row>(rows: Row[], size: number) =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, n) =>
    rows.slice(n * size, (n + 1) * size)
  );
