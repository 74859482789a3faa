import type { Role } from '@bulbit/domain';

interface TestLogin {
  label: string;
  role: Role;
  name: string;
  phone: string;
}

export const TEST_LOGINS = {
  customer: { label: 'Customer', role: 'customer', name: '김서연', phone: '+821020000001' },
  newCustomer: { label: 'Customer, empty account', role: 'customer', name: '최민준', phone: '+821020000002' },
  pro: { label: 'Professional, verified', role: 'pro', name: '박정호', phone: '+821020000003' },
  newPro: { label: 'Professional, before onboarding', role: 'pro', name: '정하늘', phone: '+821020000004' },
  operator: { label: 'Operator', role: 'operator', name: '이운영', phone: '+821020000005' },
} satisfies Record<string, TestLogin>;
