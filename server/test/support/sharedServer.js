/**
 * For a test file that only sends requests, and leaves the server's clock, services and database alone. `npm test`
 * starts one server for all such files. A file that is run on its own starts one.
 */
export async function setUpSharedServer() {
  if (!process.env.TEST_API_URL) {
    const { setUpTestServer } = await import('./testServer.js');
    await setUpTestServer();
  }
}
