export function base64File(base64: string, name: string, type: string): File {
  const bytes = Uint8Array.from(atob(base64), char => char.charCodeAt(0));
  return new File([bytes], name, {type});
}
