import type { help as korean } from '../ko/accountHelp';

export const help: typeof korean = {
  title: 'Help',
  customer: [
    {
      title: 'Quotes',
      entries: [
        {
          question: 'Is asking for quotes really free?',
          answer: 'Yes. Getting and comparing quotes costs nothing. You pay only when you choose one.',
        },
        {
          question: 'How do quotes arrive?',
          answer:
            'For {{requestDays}} days, up to {{quoteCount}} verified electricians near you can send one. Each lists travel, materials and labor for every task, with VAT included.',
        },
        {
          question: 'Can electricians see my address?',
          answer:
            'Before you pay they see only your district and the distance. After that, only the one you chose sees your address and phone number, until {{chatDays}} days after the job.',
        },
      ],
    },
    {
      title: 'Payment',
      entries: [
        {
          question: 'When do I pay?',
          answer:
            'In the app, within {{paymentMinutes}} minutes of accepting a quote. Otherwise the acceptance is undone and you are not charged. Materials that you picked are added to the same payment.',
        },
        {
          question: 'When does the electrician get the money?',
          answer:
            'After you approve the work. If you neither approve it nor report a problem within {{approvalHours}} hours of its finish, it is approved automatically.',
        },
        {
          question: 'It says my payment is being checked',
          answer:
            "The payment provider is slow to answer. Don't pay again. A charge that goes through too late is refunded automatically.",
        },
      ],
    },
    {
      title: 'Canceling and refunds',
      entries: [
        {
          question: 'Can I cancel after paying?',
          answer:
            'Yes, on the job screen, until the work starts. You get back the whole quote and any materials that have not shipped.',
        },
        {
          question: 'Something is wrong with the work',
          answer:
            'Tap “Report a problem” before you approve. That stops the automatic approval. We look at the photos and the chat, then complete or refund the job.',
        },
        {
          question: 'Can I cancel an order of materials?',
          answer:
            'Until it ships, you can cancel on the order screen for a full refund. For a return after that, contact support.',
        },
      ],
    },
  ],
  pro: [
    {
      title: 'Quotes',
      entries: [
        {
          question: 'Which requests do I see?',
          answer:
            'Once you are verified: those inside your area that match your work types. A request leaves the list after {{quoteCount}} professionals have quoted.',
        },
        {
          question: 'Can I edit a sent quote?',
          answer:
            'No, but you can withdraw it and send a new one. Include VAT, and leave out the materials that the customer picked.',
        },
        {
          question: 'When do I get the address?',
          answer:
            'You get the address and phone number when the customer pays, until {{chatDays}} days after the job.',
        },
      ],
    },
    {
      title: 'Payment and payouts',
      entries: [
        {
          question: 'What is the fee?',
          answer:
            'Sending a quote is free. The fee is fixed when you send it, and you see your net payout before you do.',
        },
        {
          question: 'When am I paid?',
          answer:
            'We send it to your bank account after the customer approves the work, or after the automatic approval {{approvalHours}} hours from its finish.',
        },
      ],
    },
    {
      title: 'Canceling and refunds',
      entries: [
        {
          question: 'I need to cancel a job',
          answer:
            'You can cancel with a reason until you start. The customer is refunded and there is no payout.',
        },
        {
          question: 'The customer reported a problem',
          answer:
            'We look at the photos and the chat, then complete or refund the job. The payout is held meanwhile, and both of you see the decision and its reason.',
        },
      ],
    },
  ],
};
