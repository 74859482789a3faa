import type { LocalizedText } from '../core';

export interface Bank {
  /** The institution code of the Korea Financial Telecommunications and Clearings Institute. */
  code: string;
  name: LocalizedText;
}

export const BANKS: readonly Bank[] = [
  { code: '004', name: { ko: 'KB국민은행', en: 'KB Kookmin Bank' } },
  { code: '088', name: { ko: '신한은행', en: 'Shinhan Bank' } },
  { code: '020', name: { ko: '우리은행', en: 'Woori Bank' } },
  { code: '081', name: { ko: '하나은행', en: 'Hana Bank' } },
  { code: '011', name: { ko: 'NH농협은행', en: 'NH Bank' } },
  { code: '012', name: { ko: '지역 농·축협', en: 'Local Nonghyup' } },
  { code: '003', name: { ko: 'IBK기업은행', en: 'IBK' } },
  { code: '090', name: { ko: '카카오뱅크', en: 'KakaoBank' } },
  { code: '092', name: { ko: '토스뱅크', en: 'Toss Bank' } },
  { code: '089', name: { ko: '케이뱅크', en: 'K Bank' } },
  { code: '045', name: { ko: '새마을금고', en: 'MG Saemaul' } },
  { code: '048', name: { ko: '신협', en: 'Credit Union' } },
  { code: '071', name: { ko: '우체국', en: 'Korea Post' } },
  { code: '023', name: { ko: 'SC제일은행', en: 'SC First Bank' } },
  { code: '027', name: { ko: '한국씨티은행', en: 'Citibank Korea' } },
  { code: '007', name: { ko: '수협은행', en: 'Suhyup Bank' } },
  { code: '002', name: { ko: 'KDB산업은행', en: 'KDB' } },
  { code: '031', name: { ko: 'iM뱅크', en: 'iM Bank' } },
  { code: '032', name: { ko: '부산은행', en: 'Busan Bank' } },
  { code: '039', name: { ko: '경남은행', en: 'Kyongnam Bank' } },
  { code: '034', name: { ko: '광주은행', en: 'Kwangju Bank' } },
  { code: '037', name: { ko: '전북은행', en: 'Jeonbuk Bank' } },
  { code: '035', name: { ko: '제주은행', en: 'Jeju Bank' } },
];

export function findBank(code: string): Bank | null {
  return BANKS.find((bank) => bank.code === code) ?? null;
}
