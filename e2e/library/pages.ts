import {expect, type Locator, type Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', {name, exact: true});
}

/** Chooses an item of the open menu, and waits for the menu to close. */
export async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole('menuitem', {name, exact: true}).click();
  await expect(page.getByRole('menu')).toBeHidden();
}

/** Types into the field of the open dialog and presses Enter. */
export async function submitDialogField(
  page: Page,
  label: string,
  text: string,
) {
  const field = page.getByRole('textbox', {name: label, exact: true});
  await field.fill(text);
  await field.press('Enter');
}

/** The open note, on its own screen or beside the list. */
export class NotePage {
  readonly root: Locator;
  readonly title: Locator;
  readonly body: Locator;
  readonly preview: Locator;

  constructor(readonly page: Page) {
    this.root = page.getByRole('region', {name: 'Open note'});
    this.title = this.root.getByRole('textbox', {name: 'Title'});
    this.body = this.root.getByRole('textbox', {name: 'Note body'});
    this.preview = this.root.getByRole('region', {name: 'Markdown preview'});
  }

  async expectStatus(status: 'Saved' | 'Syncing' | 'Offline') {
    await expect(
      this.root
        .getByRole('status', {name: 'Sync status'})
        .getByText(status, {exact: true}),
    ).toBeInViewport({ratio: 1});
  }

  async appendText(text: string) {
    await this.body.press('ControlOrMeta+End');
    await this.page.keyboard.type(text);
  }

  async setFormat(format: 'Rich' | 'Markdown') {
    const option = this.root.getByRole('radio', {name: format});
    await option.click();
    await expect(option).toBeChecked();
  }

  /** Presses a toolbar button, opening the format bar when the main toolbar lacks it. */
  async pressTool(name: string) {
    await getButton(this.root, 'More formatting').waitFor();
    if (!(await getButton(this.root, name).isVisible())) {
      await getButton(this.root, 'More formatting').click();
    }
    await getButton(this.root, name).click();
  }

  async chooseAction(name: string) {
    await getButton(this.root, 'Note actions').click();
    await chooseMenuItem(this.page, name);
  }

  /** Presses Back. A note beside the list has no such button and stays open. */
  async goBack() {
    const backButton = getButton(this.root, 'Back');
    await this.root.waitFor();
    if (await backButton.isVisible()) {
      await backButton.click();
    }
  }
}

/** The Library and the drawer, at any width. */
export class LibraryPage {
  readonly list: Locator;
  readonly rows: Locator;
  readonly folders: Locator;
  readonly drawer: Locator;

  constructor(readonly page: Page) {
    this.list = page.getByRole('region', {name: 'Notes', exact: true});
    this.rows = this.list.getByRole('listitem');
    this.folders = page.getByRole('list', {name: 'Folders'}).first();
    this.drawer = page.getByRole('navigation', {name: 'Menu'});
  }

  getRow(title: string) {
    return getButton(this.rows, title);
  }

  getTitles() {
    return this.rows
      .getByRole('button')
      .evaluateAll(rows => rows.map(row => row.ariaLabel));
  }

  async createNote(title?: string) {
    await getButton(this.list, 'New Note').click();
    const note = new NotePage(this.page);
    await expect(note.title).toHaveValue('');
    await expect(note.title).toBeFocused();
    if (title) {
      await this.page.keyboard.type(title);
    }
    return note;
  }

  async openNote(title: string) {
    await this.getRow(title).click();
    const note = new NotePage(this.page);
    await expect(note.title).toHaveValue(title);
    return note;
  }

  async chooseRowAction(title: string, name: string) {
    await this.getRow(title).click({button: 'right'});
    await chooseMenuItem(this.page, name);
  }

  async chooseListAction(name: string) {
    await getButton(this.list, 'List actions').click();
    await chooseMenuItem(this.page, name);
  }

  /** Creates a folder inside the selected one, and leaves the new folder selected. */
  async createFolder(name: string) {
    await getButton(this.page, 'New folder').click();
    await submitDialogField(this.page, 'Folder name', name);
    await this.expectHeading(name);
  }

  async openFolder(name: string) {
    await getButton(this.folders, name).click();
    await this.expectHeading(name);
  }

  /** Follows `path` in the open folder picker and confirms. */
  async pickFolder(path: string[], confirmLabel = 'Move here') {
    const picker = this.page.getByRole('dialog');
    for (const name of path) {
      await getButton(picker, name).click();
    }
    await getButton(picker, confirmLabel).click();
  }

  async openDrawerItem(name: string) {
    const menuButton = getButton(this.page, 'Open menu');
    await menuButton.or(this.drawer).first().waitFor();
    if (await menuButton.isVisible()) {
      await menuButton.click();
    }
    await getButton(this.drawer, name).click();
  }

  async expectHeading(name: string) {
    await expect(
      this.list.getByRole('heading', {name, exact: true}),
    ).toBeVisible();
  }
}
