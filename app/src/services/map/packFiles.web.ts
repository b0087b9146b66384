export const PACK_URL = new URL('map/', document.baseURI).href;

/** A file of the map pack, which our server keeps gzipped. */
export async function openPackFile(
  file: string,
  signal?: AbortSignal,
): Promise<Response> {
  const reply = await fetch(`${PACK_URL}${file}.gzip`, {signal});
  if (!reply.ok) throw new Error(`Map pack: ${file} gave ${reply.status}`);
  return new Response(reply.body?.pipeThrough(new DecompressionStream('gzip')));
}

export async function readPackText(file: string): Promise<string> {
  return (await openPackFile(file)).text();
}
