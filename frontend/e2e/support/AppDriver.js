import {API_URL, PREVIEW_URL} from './servers';

/** Does to the preview what a user does to the phone: launch, restart and airplane mode. */
class AppDriver {
  constructor({page, api, defaultRecords}) {
    this.page = page;
    this.api = api;
    this.defaultRecords = defaultRecords;
  }

  /** Imports `records` into the test's profile, and opens Home after the first sync. */
  async open(records = this.defaultRecords) {
    if (records) {
      await this.api.importRecords(records);
    }
    await Promise.all([
      this.page.waitForResponse(`${API_URL}/sync*`),
      this.page.goto(`/?token=${this.api.token}`),
    ]);
  }

  async openSignedOut() {
    await this.page.goto('/');
  }

  async restart() {
    await this.page.reload();
  }

  async goOffline() {
    // An installed app starts without a network, so the preview's files stay reachable.
    await this.page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }
}

export default AppDriver;
