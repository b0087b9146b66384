import {randomUUID} from 'node:crypto';
import {openShop} from './shopLists';
import {ownerAt} from './ownerSteps';

export const PHONE = {viewport: {width: 390, height: 844}};

/** A shop and its linked customer, with a limit of 100, due on the 10th. */
export async function linkedPair(world) {
  const owner = await world.owner();
  const customer = await world.customer({phone: '+96550000002'});
  const account = await owner.link(customer);
  return {
    owner,
    customer,
    account,
    enter: async (type, amount, more?) =>
      (await owner.record(account, type, amount, more)).entry,
    reverse: (entry, replacement?) =>
      owner.call('POST', `/entries/${entry.id}/reverse`, {
        id: randomUUID(),
        replacement: replacement && {
          id: randomUUID(),
          accountId: account.id,
          type: entry.type,
          ...replacement,
        },
      }),
    ask: (entry, text) =>
      customer.call('POST', `/entries/${entry.id}/question`, {text}),
  };
}

/** Each of the two on a phone of their own, at the ledger. */
export async function bothAtLedger({owner, customer}, open, language = 'en') {
  const shopPage = await open(owner, PHONE);
  const customerPage = await open(customer, PHONE);
  const shop = {...ownerAt(shopPage, language), page: shopPage};
  const buyer = {...ownerAt(customerPage, language), page: customerPage};
  await shop.openCustomer('Sara');
  await openShop(customerPage, 'Al Noor Grocery');
  return {shop, buyer};
}
