/** The state of one read, in the form that screens render. */
export type Resource<T> =
  | { status: 'loading' }
  | { status: 'offline'; retry: () => void }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; data: T };

export type PagedResource<T> = Resource<T[]> & {
  hasMore: boolean;
  loadMore: () => void;
};
