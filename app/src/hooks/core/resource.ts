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

/** Returns the data of a ready resource, and otherwise undefined. */
export function getData<T>(resource: Resource<T>): T | undefined {
  return resource.status === 'ready' ? resource.data : undefined;
}

export function mapResource<T, Result>(
  resource: Resource<T>,
  mapData: (data: T) => Result,
): Resource<Result> {
  return resource.status === 'ready' ? { status: 'ready', data: mapData(resource.data) } : resource;
}

/** Is ready when every resource is. Otherwise it has the state of the first that failed or is not ready. */
export function combineResources<T extends object>(resources: {
  [Key in keyof T]: Resource<T[Key]>;
}): Resource<T> {
  const entries = Object.entries<Resource<unknown>>(resources);
  const unready = entries.map(([, resource]) => resource).filter((resource) => resource.status !== 'ready');
  const blocking = unready.find((resource) => resource.status !== 'loading') ?? unready[0];
  if (blocking) return blocking;
  return {
    status: 'ready',
    data: Object.fromEntries(entries.map(([key, resource]) => [key, getData(resource)])) as T,
  };
}
