export default function tearDownBrowserTests() {
  globalThis.standInPreviewServer.close();
}
