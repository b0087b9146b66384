import type {ContactSource} from './types';

/** The Contact Picker API, which Chrome has on Android. */
interface ContactsManager {
  select(
    properties: string[],
    options: {multiple: boolean},
  ): Promise<{name?: string[]; tel?: string[]}[]>;
}

const {contacts} = navigator as {contacts?: ContactsManager};

export const contactSource: ContactSource = contacts
  ? {
      kind: 'picker',
      async pick() {
        const picked = await contacts.select(['name', 'tel'], {multiple: true});
        return picked.map(({name, tel}) => ({
          name: name?.[0] ?? '',
          phone: tel?.[0] ?? '',
        }));
      },
    }
  : null;
