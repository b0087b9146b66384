/** Opens the browser's file chooser, as an input with these attributes would. */
export function chooseFile(
  attributes: Record<string, string>,
): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  for (const [name, value] of Object.entries(attributes))
    input.setAttribute(name, value);
  input.hidden = true;
  // Safari fires no event on an input outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}
