import type { Quote, WorkRequest } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';

import { SPACE } from '../../constants/layout';
import { useRequestQuotes } from '../../hooks/quote/useRequestQuotes';
import { flagLowest, sortQuotes, type QuoteSortOrder } from '../../lib/quote/comparison';
import { CardsSkeleton, Column, Entrance, ResourceView } from '../ui';
import { QuoteCard } from './QuoteCard';
import { QuoteSortChips } from './QuoteSortChips';

function SortedQuotes({ quotes }: { quotes: Quote[] }): ReactElement {
  const [order, setOrder] = useState<QuoteSortOrder>('price');
  const sortedQuotes = sortQuotes(quotes, order);
  const lowestFlags = flagLowest(sortedQuotes.map((quote) => quote.total_krw));
  const earliestFlags = flagLowest(sortedQuotes.map((quote) => quote.earliest_visit));
  const maxTotalKrw = Math.max(...quotes.map((quote) => quote.total_krw));

  return (
    <Column gap="md">
      {quotes.length > 1 && <QuoteSortChips order={order} onChange={setOrder} />}
      {sortedQuotes.map((quote, index) => (
        <Entrance key={quote.id} fromY={SPACE.md}>
          <QuoteCard
            quote={quote}
            maxTotalKrw={maxTotalKrw}
            isLowest={lowestFlags[index] === true}
            isEarliest={earliestFlags[index] === true}
          />
        </Entrance>
      ))}
    </Column>
  );
}

/** The live quote cards of a request for its customer, with sorting. */
export function QuoteList({ request }: { request: WorkRequest }): ReactElement {
  return (
    <ResourceView
      resource={useRequestQuotes(request.id)}
      skeleton={<CardsSkeleton cardCount={request.quote_count} />}
    >
      {(quotes) => quotes.length > 0 && <SortedQuotes quotes={quotes} />}
    </ResourceView>
  );
}
