import type { quote as korean } from '../ko/quote';

export const quote: typeof korean = {
  task: 'Task',
  subtotal: 'Subtotal',
  total: 'Total',
  cost: { travel_krw: 'Travel', material_krw: 'Material', labor_krw: 'Labor' },
  costShort: { travel_krw: 'Travel', material_krw: 'Material', labor_krw: 'Labor' },
  newProShort: 'New',
  lowest: 'Lowest',
  earliest: 'Earliest',
  chosen: 'Your choice',
  visitFrom: 'Visit from {{date}}',
  sort: { label: 'Sort by', price: 'Lowest price', rating: 'Top rated', visit: 'Soonest' },
  comparison: {
    open: 'Compare side by side',
    title: 'Compare quotes',
    legend_one: 'More quotes will appear beside this one. Amounts are in won.',
    legend_other: 'The best in each row. Amounts are in won.',
    scrollHint: 'Swipe sideways for more quotes.',
    rating: 'Rating',
    visit: 'Visit',
    view: 'View',
    viewQuote: 'View the quote from {{name}}',
    empty: 'There are no quotes to compare',
  },
  detail: {
    title: 'Quote',
    titleFrom: "{{name}}'s quote",
    amount: 'Quote total · VAT included',
    validUntil: 'Valid until {{date}}',
    intermediary:
      'Bulbit is an intermediary and not a party to the contract. The electrician is responsible for the quote and the work.',
    report: 'Report this electrician',
    chat: 'Chat',
    accept: 'Accept',
    acceptShort: 'Accept',
    openPayment: 'Go to payment',
    openJob: 'View job',
    openRequest: 'View request',
    offline: 'Connect to the internet to accept this quote.',
  },
  customerStatus: {
    awaiting_payment: {
      title: 'Waiting for your payment',
      body: 'Pay within 30 minutes of accepting to book the job.',
    },
    booked: { title: 'You paid for this quote', body: 'The job screen has the progress and your receipt.' },
    other_accepted: {
      title: 'You accepted another quote',
      body: 'To choose this one instead, first undo that on the payment screen.',
    },
    other_booked: { title: 'This quote is closed', body: 'You paid for another quote on this request.' },
    withdrawn: {
      title: 'The electrician withdrew this quote',
      body: 'If they sent a new one, it is on your request.',
    },
    expired: {
      title: 'This quote has expired',
      body: 'To hire this electrician, ask for a new quote in the chat.',
    },
    request_closed: {
      title: 'This request is closed',
      body: 'It was canceled or has expired. You can request again from its screen.',
    },
  },
  materials: {
    title_one: '{{count}} material you picked',
    title_other: '{{count}} materials you picked',
    hint: 'Paid together with the quote',
    droppedHint: "The quote doesn't cover what you removed, so tell the electrician",
    restore: 'Put removed materials back',
  },
  soldOut: {
    title: '{{name}} is out of stock',
    description:
      'Without it the total is {{amount}}. You can agree on a replacement with the electrician in the chat.',
    confirm: 'Continue without it',
  },
  contact: {
    title: 'Details for the visit',
    description: 'Only this electrician sees them, and only after you pay.',
    street: {
      label: 'Street address',
      example: 'e.g. 22 World Cup-ro 13-gil',
      error: 'Enter the street address.',
    },
    unit: { label: 'Building and unit', example: 'e.g. 101-502', error: 'Enter the unit number or floor.' },
    phone: {
      label: 'Mobile number',
      example: '010-1234-5678',
      error: 'Enter a Korean mobile number that starts with 010.',
    },
    submit: 'Save and accept',
  },
  errors: {},
};
