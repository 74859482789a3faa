import { formatAddress, type Address } from '@bulbit/domain';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from './i18n';
import { showErrorToast, showToast } from './toast';

export function copyText(text: string, confirmation: string): void {
  setStringAsync(text).then(() => showToast({ kind: 'success', text: confirmation }), showErrorToast);
}

export function openLink(url: string, failureText: string = i18n.t('job.contact.openFailed')): void {
  openURL(url).catch(() => showToast({ kind: 'error', text: failureText }));
}

export function callPhone(phone: string): void {
  openLink(`tel:${phone}`);
}

/** Searches by text, because the coordinates of a typed address are only its district's center. */
export function openInMaps(address: Address): void {
  const query = encodeURIComponent(formatAddress({ ...address, unit: '' }, 'ko'));
  openLink(Platform.OS === 'ios' ? `maps:?q=${query}` : `geo:0,0?q=${query}`);
}
