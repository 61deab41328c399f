interface QueryState {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Presents `queries` to `QueryView` as one. `data` is `undefined` until all have loaded. */
export function combineQueries<Data>(queries: readonly QueryState[], data: Data | undefined) {
  return {
    data,
    error: queries.map(({ error }) => error).find(Boolean),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
