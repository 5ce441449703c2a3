/** Splits rows so that one statement stays under PostgreSQL's limit on parameters. */
export const chunked = <Row>(rows: Row[], size = 1000): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, index) => rows.slice(index * size, (index + 1) * size));
