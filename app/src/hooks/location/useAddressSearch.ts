import {
  geocodeAddressContract,
  suggestDistrictsContract,
  type Address,
  type AddressDetails,
  type ContractOutput,
  type DistrictOption,
  type GeocodeResult,
} from '@bulbit/domain';
import { keepPreviousData, useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { createDistrictAddress, NO_ADDRESS_DETAILS } from '../../lib/location/address';
import type { Backend } from '../../services/core/backend';
import { getData, type Resource } from '../core/resource';
import { useCallableQuery } from '../core/useCallable';
import { useDebouncedText } from '../core/useDebouncedText';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';

interface AddressSearchOptions {
  initialText: string;
  isInitiallySubmitted: boolean;
  onResolve: (address: Address) => void;
}

export interface AddressSearchState {
  text: string;
  changeText: (text: string) => void;
  canSubmit: boolean;
  submit: () => void;
  /** Empty once the text is submitted, and when the call fails. */
  suggestions: DistrictOption[];
  /** Returns the street and unit of the text as it is now, which can be ahead of the suggestions. */
  getDetails: () => Promise<AddressDetails>;
  /** Null until the text is submitted online. */
  lookup: Resource<GeocodeResult> | null;
}

function isSearchable(text: string): boolean {
  return geocodeAddressContract.input.safeParse({ text }).success;
}

function getSuggestionsQuery(
  backend: Backend,
  text: string,
): FetchQueryOptions<ContractOutput<typeof suggestDistrictsContract>> {
  return {
    queryKey: [suggestDistrictsContract.name, { text }],
    queryFn: () => backend.call(suggestDistrictsContract, { text }),
    staleTime: Infinity,
  };
}

/** Suggests districts while the user types, and geocodes the text once it is submitted. */
export function useAddressSearch({
  initialText,
  isInitiallySubmitted,
  onResolve,
}: AddressSearchOptions): AddressSearchState {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(isInitiallySubmitted);
  const canSubmit = isOnline && isSearchable(text);

  const debouncedText = useDebouncedText(text);
  const isSuggesting = canSubmit && !isSubmitted && isSearchable(debouncedText);
  const { data: suggestionsReply } = useQuery({
    ...getSuggestionsQuery(backend, debouncedText),
    enabled: isSuggesting,
    // The list stays on the screen between keystrokes.
    placeholderData: keepPreviousData,
  });

  const isLookingUp = canSubmit && isSubmitted;
  const lookup = useCallableQuery(geocodeAddressContract, isLookingUp ? { text } : null, {
    staleTime: Infinity,
  });
  const result = getData(lookup);
  const reportAddress = useEffectEvent(onResolve);
  useEffect(() => {
    if (result?.status === 'resolved') reportAddress(createDistrictAddress(result, result));
  }, [result]);

  return {
    text,
    changeText(nextText) {
      setText(nextText);
      // Text that is typed offline is geocoded as soon as the connection returns.
      setIsSubmitted(!isOnline);
    },
    canSubmit,
    submit: () => setIsSubmitted(true),
    suggestions: (isSuggesting && suggestionsReply?.suggestions) || [],
    getDetails: async () =>
      canSubmit
        ? queryClient.fetchQuery(getSuggestionsQuery(backend, text)).catch(() => NO_ADDRESS_DETAILS)
        : NO_ADDRESS_DETAILS,
    lookup: isLookingUp ? lookup : null,
  };
}
