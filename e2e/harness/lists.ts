/** A made-up list as a shop might keep it. One phone has been shortened by a spreadsheet. */
export const MESSY_LIST = `دفتر البقالة;;;;
;;;;
م;اسم الزبون;رقم الهاتف;المبلغ (د.ك);منذ
1;سالم الشمري;6000 0001;7,25;21/10/2024
2;أم ناصر;٦٠٠٠٠٠٠٢;٠٫٥٠٠;
;;;;
3;Joy, flat 2;;(4,000);
4;أبو فهد;9.656E+10;1.100,000;03/11/2024
;المجموع;;1.103,750;
`;

export async function chooseList(page, t, content, name = 'دفتر.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: t('owner.import.chooseFile')}).click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
