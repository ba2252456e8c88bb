export interface ListStatus {
  hasData: boolean;
  /** The error of the latest request. Rows of an earlier one may still be cached. */
  error?: {code?: string};
  refetch(): PromiseLike<unknown>;
  /** Present while the list has another page. */
  loadMore?(): void;
}
