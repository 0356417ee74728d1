import { Linking, Platform } from 'react-native';

import { showWarningToast } from './toast';

/** Returns the digits of the first number in `phone`, without an extension or a remark that follows it. */
function extractDialableNumber(phone) {
  const [number = ''] = /\+?[\s(]*\d[\d\s().\-/\u2010-\u2015]*/.exec(phone.replace(/\s\/\s.*/, '')) ?? [];
  return number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '');
}

async function openLink(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showWarningToast(failureMessage);
  }
}

export function startPhoneCall(phone) {
  return openLink(`tel:${extractDialableNumber(phone)}`, 'This device can’t make calls.');
}

export function composeTextMessage(phone, message = '') {
  // iOS separates the body from the number with "&".
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const url = `sms:${extractDialableNumber(phone)}${separator}body=${encodeURIComponent(message)}`;
  return openLink(url, 'This device can’t send texts.');
}

export function composeEmail(email) {
  return openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`, 'No email app is set up on this device.');
}

export function openWebPage(url) {
  return openLink(url, 'This device can’t open web pages.');
}
