import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { accept, reject, type Checked } from './checked';
import { messages } from './messages';
import { tidyLine } from './text';

export function parseNationalId(typed: string): Checked<string> {
  const id = tidyLine(typed).replace(/[ .-]/g, '');
  if (!/^\d{11}$/.test(id)) return reject(messages.nationalIdLength);
  const sum = (...places: number[]): number => places.reduce((total, place) => total + Number(id[place]), 0);
  const [odd, even] = [sum(0, 2, 4, 6, 8), sum(1, 3, 5, 7)];
  // Adding 9 × even equals subtracting it modulo 10, and never goes below zero.
  const valid = id[0] !== '0' && (odd * 7 + even * 9) % 10 === sum(9) && (odd + even + sum(9)) % 10 === sum(10);
  return valid ? accept(id) : reject(messages.nationalIdChecksum);
}

export const maskNationalId = (id: string): string => `${'•'.repeat(9)}${id.slice(-2)}`;

export function parsePhone(typed: string): Checked<string> {
  const phone = parsePhoneNumberFromString(tidyLine(typed), 'TR');
  return phone?.country === 'TR' && phone.isValid() ? accept(phone.number) : reject(messages.phone);
}

export const formatPhone = (stored: string): string =>
  stored.replace(/^\+90(\d{3})(\d{3})(\d\d)(\d\d)$/, '0$1 $2 $3 $4');

export function parseEmail(typed: string): Checked<string> {
  const email = tidyLine(typed);
  const valid = email.length <= 200 && /^[\w.+'-]+@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z]{2,}$/i.test(email);
  return valid ? accept(email.toLowerCase()) : reject(messages.email);
}
