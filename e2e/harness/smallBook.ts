/** Ten made-up customers on 23 March 2027: two overdue, one due soon, one in credit, two namesakes and one archived. */
export async function smallBook(world) {
  const owner = await world.owner();
  const add = async (name, terms, ...entries) => {
    const account = await owner.addByHand({name, dueDay: 1, ...terms});
    for (const [type, amount] of entries)
      await owner.record(account, type, amount);
    return account;
  };
  const old = await add('Old Demo', {}, ['charge', '2']);
  await owner.call('PATCH', `/accounts/${old.id}`, {status: 'archived'});
  await add('Zaid Demo', {});
  await add('Abu Yousef', {phone: '50000011'});
  await add('Abu Yousef', {privateNote: 'Flat 12'}, ['charge', '7.25']);
  await add('Mona Demo', {}, ['payment', '3.5']);
  await add('فاطمة التجريبية', {dueDay: 25}, ['charge', '18.75']);
  await add('Raju Demo', {dueDay: 20, creditLimit: '2000'}, [
    'charge',
    '1250.75',
  ]);
  const mohammed = await add(
    'محمد التجريبي',
    {dueDay: 10, phone: '50000002', privateNote: 'صفحة ٤٠'},
    ['charge', '62.5'],
  );
  await add('Noor Demo', {}, ['charge', '1']);
  const khaled = await add('Khaled Demo', {});
  await world.passDays(18);
  await owner.record(mohammed, 'payment', '20');
  await owner.record(khaled, 'charge', '6');
  return {owner, mohammed, khaled};
}
