import {API_URL} from './servers';

const API_URL_PATTERN = `${API_URL}/**`;

const abortRequest = route => route.abort('internetdisconnected');

/** Does to the preview what a user does to the phone: launch, restart and airplane mode. */
class AppDriver {
  isOffline = false;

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
    // An installed app starts without a network, but the preview must download its bundle.
    await this.page.context().setOffline(false);
    await this.page.reload();
    await this.loadFonts();
    await this.page.context().setOffline(this.isOffline);
  }

  async goOffline() {
    this.isOffline = true;
    await this.loadFonts();
    // This route keeps the API unreachable during a restart.
    await this.page.route(API_URL_PATTERN, abortRequest);
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    this.isOffline = false;
    await this.page.unroute(API_URL_PATTERN, abortRequest);
    await this.page.context().setOffline(false);
  }

  /** A browser downloads a font on its first use, which would fail offline. */
  async loadFonts() {
    await this.page.evaluate(() =>
      Promise.all([...document.fonts].map(font => font.load())),
    );
  }
}

export default AppDriver;
