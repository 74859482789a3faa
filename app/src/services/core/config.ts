import { z } from 'zod';

const setting = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: setting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting,
  EXPO_PUBLIC_FIREBASE_APP_ID: setting,
  EXPO_PUBLIC_BUSINESS_NAME: setting,
  EXPO_PUBLIC_BUSINESS_REPRESENTATIVE: setting,
  EXPO_PUBLIC_BUSINESS_REGISTRATION_NO: setting,
  EXPO_PUBLIC_BUSINESS_MAIL_ORDER_NO: setting,
  EXPO_PUBLIC_BUSINESS_ADDRESS: setting,
  EXPO_PUBLIC_SUPPORT_PHONE: setting,
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

/** The details that Korean e-commerce law requires the app to show. */
export interface BusinessDetails {
  name: string;
  representative: string;
  registrationNo: string;
  mailOrderNo: string;
  address: string;
  supportPhone: string;
  supportEmail: string;
}

interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  business: BusinessDetails;
}

/** Throws an error that names every missing or invalid setting. */
export function parseAppConfig(
  environment: Record<keyof typeof environmentSchema.shape, unknown>,
): AppConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(`Missing or invalid settings: ${error.issues.map(({ path }) => path[0]).join(', ')}`);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    business: {
      name: data.EXPO_PUBLIC_BUSINESS_NAME,
      representative: data.EXPO_PUBLIC_BUSINESS_REPRESENTATIVE,
      registrationNo: data.EXPO_PUBLIC_BUSINESS_REGISTRATION_NO,
      mailOrderNo: data.EXPO_PUBLIC_BUSINESS_MAIL_ORDER_NO,
      address: data.EXPO_PUBLIC_BUSINESS_ADDRESS,
      supportPhone: data.EXPO_PUBLIC_SUPPORT_PHONE,
      supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
  };
}
