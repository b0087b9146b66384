/** A page talks only to the server that it came from, so it opens the other server's own. */
export async function moveToServer(server: string): Promise<void> {
  location.assign(`${server}/app/`);
}
