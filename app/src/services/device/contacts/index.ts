import {ascending, tidyPhone} from '@credit-book/core';
import {Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import {PERMISSIONS} from 'react-native-permissions';
import {askPermission} from '../permissions/permission';
import type {Contact, ContactSource} from './types';

type Card = Awaited<ReturnType<typeof Contacts.getAllWithoutPhotos>>[number];

function linesOf(card: Card): Contact[] {
  // iOS gives no `displayName`, and either system may leave out any part.
  const parts = [card.givenName, card.middleName, card.familyName];
  const name = (
    card.displayName ||
    parts.filter(Boolean).join(' ') ||
    card.company ||
    ''
  ).trim();
  if (!name) return [];
  const phones = (card.phoneNumbers ?? []).map(({number}) => number);
  return (phones.length > 0 ? phones : ['']).map(phone => ({name, phone}));
}

export const contactSource: ContactSource = {
  kind: 'list',
  async read() {
    const answer = await askPermission(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CONTACTS
        : PERMISSIONS.ANDROID.READ_CONTACTS,
    );
    // On Android the library does not check, and would crash the app.
    if (answer !== 'granted') return 'denied';
    const lines = (await Contacts.getAllWithoutPhotos()).flatMap(linesOf);
    // Android lists a number again for each account that has it.
    const keyOf = ({name, phone}: Contact): string =>
      `${name}\n${tidyPhone(phone) ?? phone}`;
    return [...new Map(lines.map(line => [keyOf(line), line]))]
      .sort(([one], [other]) =>
        ascending(one.toLowerCase(), other.toLowerCase()),
      )
      .map(([, line]) => line);
  },
};
