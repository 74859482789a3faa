import type { Address } from '@bulbit/domain';

/** What the geocoder returns for `서울 마포구 망원동 월드컵로13길 22 101동 502호`. */
export const SAMPLE_ADDRESS: Address = {
  district: {
    code: '1144012300',
    name: { ko: '마포구 망원동', en: 'Mangwon-dong, Mapo-gu' },
    short_name: { ko: '망원동', en: 'Mangwon-dong' },
  },
  lat: 37.55623,
  lng: 126.9004,
  street: '월드컵로13길 22',
  unit: '101동 502호',
  is_approximate: true,
};
