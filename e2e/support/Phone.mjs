const DIRECTION_MARKS = '[\\u2066\\u2069\\u200E\\u200F]*';

function buildTextPattern(text) {
  const characterPatterns = [...text.trim().replace(/\s+/g, ' ')].map(
    character =>
      character === ' '
        ? '\\s+'
        : character.replace(/[.*+?^${}()|[\]\\]/, '\\$&'),
  );
  return new RegExp(
    ['^\\s*', ...characterPatterns, '\\s*$'].join(DIRECTION_MARKS),
  );
}

/** Drives the preview as a user: by role, label and visible text. The topmost match wins. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Opens the app, signed in as `actor` and on its company when one is given. */
  async open(actor) {
    if (actor) {
      const { token, user, company } = actor;
      const items = {
        'preview:token': token,
        currentUser: JSON.stringify(user),
        ...(company && { [`user:${user.id}:activeCompanyId`]: company.id }),
      };
      await this.page.goto(new URL('api/health', process.env.PREVIEW_URL).href);
      await this.page.evaluate(
        entries => Object.assign(localStorage, entries),
        items,
      );
    }
    await this.page.goto(process.env.PREVIEW_URL);
  }

  /** A string `name` must match exactly. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** A string must match exactly, apart from the direction marks of the Arabic interface. */
  getText(text) {
    return this.page
      .getByText(typeof text === 'string' ? buildTextPattern(text) : text)
      .filter({ visible: true })
      .last();
  }

  /** Finds a ValueRow by its "label: value" accessibility label. */
  getValueRow(label, value) {
    return this.page
      .getByLabel(`${label}: ${value}`, { exact: true })
      .filter({ visible: true })
      .last();
  }

  press(name, role) {
    return this.getControl(name, role).click();
  }

  pressText(text) {
    return this.getText(text).click();
  }

  openTab(name) {
    return this.press(name, 'tab');
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  openPicker(label) {
    return this.press(new RegExp(`^${label.replace(/[()?]/g, '\\$&')}(:|$)`));
  }

  /** Picks an option of a select field, through its search box when `isSearchable`. */
  async select(label, optionText, { isSearchable } = {}) {
    await this.openPicker(label);
    const sheet = this.page.getByRole('dialog').last();
    if (isSearchable) {
      await sheet.getByRole('textbox').fill(optionText);
    }
    await sheet.getByText(optionText, { exact: true }).first().click();
  }

  /** Picks `{ name, mimeType, buffer }` through "Choose a file" in the open attachment sheet. */
  async attachFile(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(/^(Choose a file|اختيار ملف)$/);
    await (await fileChooser).setFiles(file);
  }

  /** Fails every API request while the page itself still loads, as an installed app does without a network. */
  blockApi() {
    return this.page.route('**/api/**', route => route.abort());
  }

  unblockApi() {
    return this.page.unroute('**/api/**');
  }

  /** Resolves once the app has stored a query whose data contains `text`. */
  waitUntilStored(text) {
    return this.page.waitForFunction(
      expectedText =>
        Object.values(localStorage).some(value => value.includes(expectedText)),
      text,
    );
  }

  /** Shows `routes`, each `{ name, params? }`, as the whole stack. */
  async showRoutes(routes) {
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
    await this.page.evaluate(state => window.navigationRef.resetRoot(state), {
      index: routes.length - 1,
      routes,
    });
  }

  restart() {
    return this.page.reload();
  }

  async pickDate(label, date) {
    await this.openPicker(label);
    await this.page.locator('input[type=date]').fill(date);
    await this.page
      .getByRole('dialog')
      .last()
      .getByRole('button')
      .last()
      .click();
  }
}
