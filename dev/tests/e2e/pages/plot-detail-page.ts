import { expect } from '@playwright/test';
import { CapturePage } from './capture-page.ts';

export class PlotDetailPage {
  constructor(phone) {
    this.phone = phone;
    /** The history's rows, newest first. */
    this.entries = phone.screen.getByRole('article');
  }

  /** Starts on the map. */
  async openPlot(label) {
    const capture = new CapturePage(this.phone);
    await capture.map.findPlot(label);
    await capture.map.openPlotDetail();
    await capture.expectPlot(label);
  }

  getEntry(text) {
    return this.entries.filter({ hasText: text });
  }

  getMenuButton(text) {
    return this.getEntry(text).getByRole('button', { name: 'Edit, move or delete' });
  }

  async chooseAction(text, action) {
    await this.getMenuButton(text).click();
    await this.phone.tapButton(action);
  }

  /** Stops at the question that confirms the move. */
  async chooseDestination(text, label) {
    await this.chooseAction(text, 'Move to another plot');
    const searchField = this.phone.screen.getByRole('textbox', { name: 'Plot label' });
    await searchField.fill(label);
    await searchField.press('Enter');
    await this.phone.expectText(`Move to plot ${label}?`);
  }

  async expectEntry(text, details) {
    for (const detail of details) await expect(this.getEntry(text)).toContainText(detail);
  }
}
