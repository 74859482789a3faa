import { formatPhoneNumber, type User } from '@bulbit/domain';

export function formatUserContact({ phone, email }: Pick<User, 'phone' | 'email'>): string {
  return phone === null ? (email ?? '') : formatPhoneNumber(phone);
}
