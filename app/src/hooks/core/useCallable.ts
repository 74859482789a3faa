import { isRetryable, type Contract, type ContractInput, type ContractOutput } from '@bulbit/domain';
import { useMutation, useQuery, type FetchStatus } from '@tanstack/react-query';
import { useRef } from 'react';

import { showErrorToast } from '../../lib/toast';
import type { Resource } from './resource';
import { useServices } from './useServices';

interface ActionOptions<Input, Output> {
  onSuccess?: (output: Output, input: Input) => unknown;
  /** Replaces the default, which shows the reason in a toast. */
  onError?: (error: unknown, input: Input) => unknown;
}

export interface Action<Input> {
  /** Does nothing while an earlier run is pending, so a double tap makes one call. */
  run: (input: Input) => void;
  isPending: boolean;
  error: unknown;
  reset: () => void;
}

export function useAction<Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  { onSuccess, onError = showErrorToast }: ActionOptions<Input, Output> = {},
): Action<Input> {
  const isRunning = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: perform,
    // An action needs a tap while online; it never waits for the connection and then runs by itself.
    networkMode: 'always',
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (cause, input) => onError(cause, input),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }
  return { run, isPending, error, reset };
}

export function useCallable<C extends Contract>(
  contract: C,
  options?: ActionOptions<ContractInput<C>, ContractOutput<C>>,
): Action<ContractInput<C>> {
  const { backend } = useServices();
  return useAction((input: ContractInput<C>) => backend.call(contract, input), options);
}

interface QueryState<T> {
  data: T | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

/** Converts the result of `useQuery` or `useInfiniteQuery`. */
export function convertToResource<T>({ data, error, fetchStatus, refetch }: QueryState<T>): Resource<T> {
  const retry = (): void => void refetch();
  if (data !== undefined) return { status: 'ready', data };
  if (fetchStatus === 'paused') return { status: 'offline', retry };
  return error && fetchStatus === 'idle' ? { status: 'failed', error, retry } : { status: 'loading' };
}

/** Reads through a callable, under the query key `[contract.name, input]`. A null `input` stays loading. */
export function useCallableQuery<C extends Contract>(
  contract: C,
  input: ContractInput<C> | null,
  options: { staleTime?: number } = {},
): Resource<ContractOutput<C>> {
  const { backend } = useServices();
  const query = useQuery({
    queryKey: [contract.name, input],
    queryFn: () => backend.call(contract, input as ContractInput<C>),
    enabled: input !== null,
    ...options,
  });
  // An earlier answer outlasts a network failure, but a refusal means that it no longer holds.
  const isRefused = query.error !== null && !isRetryable(query.error);
  return convertToResource({ ...query, data: isRefused ? undefined : query.data });
}
