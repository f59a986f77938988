/** The rows of a list to read. The query's order must be total, or pages overlap. */
export interface Page {
  limit: number;
  offset: number;
}
