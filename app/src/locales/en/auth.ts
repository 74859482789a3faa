import type { auth as korean } from '../ko/auth';

export const auth: typeof korean = {
  welcome: {
    headline: 'No know-how\nneeded. Just tap,\nand get quotes',
    body: 'Meet local electricians whose identity and qualifications we have checked.',
    steps: { request: 'Ask for free', compare: 'Compare', pay: 'Pay in app' },
    start: 'Get started',
  },
  signIn: {
    title: "What's your phone number or e-mail?",
    description: "No password needed. We'll send you a 6-digit code.",
    label: 'Phone number or e-mail',
    placeholder: '010-1234-5678',
    hint: 'New here? You can sign up right after the code.',
    submit: 'Send code',
    problems: {
      empty: 'Enter your phone number or e-mail address.',
      invalid_email: 'Enter an e-mail address like name@example.com.',
      foreign_phone: 'We can only text Korean mobile numbers. Please use your e-mail address.',
      invalid_phone: 'Enter a mobile number like 010-1234-5678.',
    },
  },
  code: {
    title: 'Enter your code',
    sentTo: { phone: 'Sent by text', email: 'Sent by e-mail' },
    change: { phone: 'Change number', email: 'Change e-mail' },
    label: '6-digit code',
    validFor: 'Time left',
    checking: 'Checking',
    attemptsLeft_one: '{{count}} attempt left.',
    attemptsLeft_other: '{{count}} attempts left.',
    notFound: "We couldn't find a 6-digit code in what you pasted.",
    resend: 'Send a new code',
    resendIn: 'You can get a new code in {{time}}',
    resent: 'We sent a new code.',
    help: {
      phone: "If the text doesn't arrive, check your blocked messages.",
      email: "If the e-mail doesn't arrive, check your spam folder.",
    },
  },
  role: {
    title: 'How will you use Bulbit?',
    description: "You can't change this after signing up.",
    customer: { title: 'Customer', description: 'I need electrical work at my home or business' },
    pro: { title: 'Professional', description: 'I want to quote on nearby jobs. We check your licence' },
  },
  name: {
    title: 'What should we call you?',
    description: {
      customer: 'Electricians see this name. You can change it later.',
      pro: "This is your name in the app. We'll ask for your business name when we check your licence.",
    },
    label: 'Name',
    required: 'Enter your name.',
  },
  consent: {
    title: 'One last thing',
    description: "We'll ask about location and notifications only when you need them.",
    all: 'Agree to all',
    agrees_to_terms: 'I agree to the terms of service',
    agrees_to_privacy: 'I agree to the privacy policy',
    is_14_or_older: 'I am 14 or older',
    read: 'Read: {{title}}',
    missing: 'All three are needed to sign up.',
    submit: 'Agree and start',
  },
  leave: {
    title: 'Stop signing up?',
    description: "You'll be signed out, and your answers won't be saved.",
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    description: 'Notifications to this device will stop. What you have sent stays in your account.',
    draftWarning:
      'Draft requests and quotes, your cart, and unsent messages and photos are erased from this device.',
  },
  errors: {
    code_resend_too_soon: 'We just sent a code. You can get a new one in {{retry_after_seconds}} s.',
    code_limit_reached: 'Too many codes were requested. Please try again in {{retry_after_minutes}} min.',
    code_delivery_failed: "We couldn't send the code. Check what you entered and try again.",
    code_wrong: "That code isn't right.",
    code_expired: 'That code has expired or was already used. Please get a new one.',
    code_attempts_exhausted: 'Too many wrong attempts. Please get a new code.',
    policy_outdated: 'Our terms have changed. Please update the app to sign up.',
  },
};
