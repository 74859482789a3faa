import type { legal as korean } from '../ko/legal';

export const legal: typeof korean = {
  effective: 'Effective {{date}}',
  terms: {
    title: 'Terms of service',
    summary: 'Asking is free, and your payment reaches the electrician only after the work is approved.',
    sections: [
      {
        title: 'What Bulbit does',
        paragraphs: [
          '{{name}} (“Bulbit”) connects customers who need electrical or lighting work with electricians whose identity and qualifications it has checked.',
          'The contract for the work is between the customer and the electrician, and Bulbit is an intermediary. Bulbit sells the materials itself.',
        ],
      },
      {
        title: 'Your account',
        paragraphs: [
          'You must be 14 or older, and sign up with a phone number or e-mail address. You choose Customer or Professional once. Never share your sign-in code.',
        ],
      },
      {
        title: 'Requests and quotes',
        paragraphs: [
          'A request is free and stays open for {{requestDays}} days. Quotes include VAT. A sent quote can be withdrawn but not edited.',
        ],
      },
      {
        title: 'Payment and approval',
        paragraphs: [
          'An acceptance that is not paid within {{paymentMinutes}} minutes is undone. Materials that the customer picked are charged in the same payment, at their price when the request was sent.',
          'Finished work is approved automatically after {{approvalHours}} hours without an approval or a reported problem. The electrician is paid only after approval.',
        ],
      },
      {
        title: 'Cancellations, refunds and disputes',
        paragraphs: [
          'Either party can cancel with a reason until the work starts. The quote and any unshipped materials are refunded.',
          'When a problem is reported before approval, Bulbit decides to complete or refund the job and tells both parties why.',
          'Material prices include shipping. You can cancel an order in the app until it ships. For a statutory return after delivery, contact support.',
        ],
      },
      {
        title: 'Duties of professionals',
        paragraphs: [
          "Professionals must give accurate credentials, take only work that the law allows them to do, and use a customer's address and phone number for that job alone.",
          'The platform fee is fixed and shown when a quote is sent, and is deducted from the payout.',
        ],
      },
      {
        title: 'Reviews and conduct',
        paragraphs: [
          'Only the customer of a completed job can review it, once. After a report of abuse, advertising, false information or payment outside the app, Bulbit may hide the content or suspend the account. You can appeal to support.',
        ],
      },
      {
        title: 'Leaving',
        paragraphs: [
          'You can ask for your account to be deleted whenever no job is active, and can cancel within {{graceDays}} days.',
        ],
      },
      {
        title: 'Changes and contact',
        paragraphs: [
          'We announce changes to these terms before they take effect. They are governed by the law of the Republic of Korea and do not limit your statutory rights.',
          'Contact: {{supportPhone}}, {{supportEmail}}',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'We take only what we need. No electrician sees your exact address except the one you chose and paid.',
    sections: [
      {
        title: 'What we store about everyone',
        paragraphs: [
          'For your account: your phone number or e-mail address, name, role, language, notification settings, and the version and time of your consent.',
          "For communication and safety: chat messages and photos, when they were read, your notifications, reports and blocks, and your device's push token if you allow notifications.",
          'Against abuse: keyed hashes of your sign-in code, its destination and your IP address. A code lasts {{codeMinutes}} minutes, and these hashes are deleted within hours. Server access logs hold your IP address.',
        ],
      },
      {
        title: 'What we store about customers',
        paragraphs: [
          'For quotes and jobs: tasks, notes, photos, preferred dates, the address and its coordinates, a contact number, saved addresses, reported problems and reviews.',
          "For orders and payments: the recipient's name, phone number and address, the tracking number, and each payment's amount and result. Card details go to the payment provider only.",
        ],
      },
      {
        title: 'What we store about professionals',
        paragraphs: [
          'For verification: your legal name, business name, license type, number and photo, an ID photo, and optionally a registration number and an introduction. Cover the resident registration number on the ID photo, which we delete after the decision.',
          'For matching and payouts: the center and radius of your area, work types, quotes, job photos, ratings, your bank account and your payouts.',
        ],
      },
      {
        title: 'Location and photos',
        paragraphs: [
          'We read your location once, only when you tap for it. You can type an address instead. Photos are stored without metadata such as where they were taken.',
        ],
      },
      {
        title: 'Who can see it',
        paragraphs: [
          'Before payment, nearby professionals see a request, its photos, its district and the distance in whole kilometers. Phone numbers, e-mail and street addresses, unit numbers, messenger IDs and links in its text are masked.',
          "After payment the chosen professional sees the customer's name, and the address and phone number until {{chatDays}} days after the job.",
          "Members see a professional's business name, license type, registration number, introduction and reviews. A reviewer's name is partly hidden.",
          'Our staff can see account details, verification documents, requests, jobs, orders and payout accounts. They read a chat only during a dispute, or a message that was reported.',
        ],
      },
      {
        title: 'Who processes it for us',
        paragraphs: [
          "Data is stored in Google Firebase's Seoul region, and Firebase Authentication processes your sign-in number or address in the United States. Our text, e-mail, payment, push and delivery providers get only what their task needs. Opening a map tells your device's map provider the area shown.",
          'We do not sell your data or use it for advertising, and the app has no analytics.',
        ],
      },
      {
        title: 'How long we keep it',
        paragraphs: [
          'Until you delete your account. A photo that you upload and never use is deleted after {{uploadDays}} days.',
          'We erase your account, name, contact details, addresses, messages and photos {{graceDays}} days after you ask, or after {{deadlineDays}} days at the latest if a delivery or payout is open.',
          'The kind of work, its district, amounts and payment records stay, without names or contact details. Reviews stay as “Former user”, and other people keep what they wrote.',
          'If your account is suspended when it is erased, we keep a keyed hash of your phone number or e-mail address for {{suspensionDays}} days, so that the suspension also applies to a new account.',
        ],
      },
      {
        title: 'What stays on your device',
        paragraphs: [
          'Your session, a copy of your profile, drafts, your cart, and unsent messages and photos, until you sign out. Language and display settings remain.',
        ],
      },
      {
        title: 'Your rights and our contact',
        paragraphs: [
          'In Profile you can change your name, addresses and notifications, or delete your account. Contact us to see or correct your data, or to stop its processing. You may refuse consent, but then cannot sign up.',
          'Privacy officer: {{representative}}, {{name}}, {{supportPhone}}, {{supportEmail}}',
        ],
      },
    ],
  },
  licenses: {
    title: 'Licenses',
    districts: 'District data',
    districtNames:
      'District names, codes and populations are figures of the Ministry of the Interior and Safety.',
    fonts: 'Fonts',
    libraries: 'Open-source libraries',
  },
};
