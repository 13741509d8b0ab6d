import { expect } from '@playwright/test';
import { computePolygonCentre } from '@plotside/core';

const LONG_PRESS_DURATION_MS = 900;

/** The Trial map of the trial that `phone.openTrial` opened last. */
export class MapPage {
  constructor(phone) {
    this.phone = phone;
    this.view = phone.screen.locator('.maplibregl-map').filter({ visible: true });
    this.card = phone.screen.getByRole('region', { name: 'Target plot' });
  }

  getPlot(label) {
    return this.phone.plots.find((plot) => plot.label === label);
  }

  /** Waits until the camera has rested, with every source drawn, for several frames. */
  waitUntilDrawn() {
    return this.view.evaluate(async ({ map }) => {
      for (let idleFrameCount = 0; idleFrameCount < 5;) {
        await new Promise(requestAnimationFrame);
        const isIdle = map.getSource('plots') && map.loaded() && !map.isMoving();
        idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
      }
    });
  }

  /** Where MapLibre draws `points`, in px from the map's top left corner. */
  async projectPoints(points) {
    await this.waitUntilDrawn();
    return this.view.evaluate(
      ({ map }, lonLats) => lonLats.map((point) => ({ ...map.project(point) })),
      points,
    );
  }

  async locatePlot(label) {
    const [position] = await this.projectPoints([
      computePolygonCentre(this.getPlot(label).polygon),
    ]);
    return position;
  }

  async countPlotsAcross(label) {
    const xs = (await this.projectPoints(this.getPlot(label).polygon.coordinates[0])).map(
      ({ x }) => x,
    );
    return (await this.view.boundingBox()).width / (Math.max(...xs) - Math.min(...xs));
  }

  /** The distinct values of `property` among the features that a source has on screen. */
  async listDrawnValues(sourcePrefix, property) {
    await this.waitUntilDrawn();
    const values = await this.view.evaluate(
      ({ map }, [prefix, name]) =>
        map
          .queryRenderedFeatures()
          .filter(({ source }) => source.startsWith(prefix))
          .map(({ properties }) => properties[name]),
      [sourcePrefix, property],
    );
    return [...new Set(values)].sort();
  }

  getSourceUpdateCounts() {
    return this.view.evaluate((container) => container.sourceUpdateCounts);
  }

  /** Photographic imagery has thousands of colours; a map without it has a few hundred. */
  async countColors() {
    await this.waitUntilDrawn();
    return this.view.evaluate(({ map }) => {
      const { width, height } = map.getCanvas();
      const context = new OffscreenCanvas(width, height).getContext('2d');
      map.redraw();
      context.drawImage(map.getCanvas(), 0, 0);
      return new Set(new Uint32Array(context.getImageData(0, 0, width, height).data.buffer)).size;
    });
  }

  /** The plot must be in view. */
  async tapPlot(label) {
    await this.view.click({ position: await this.locatePlot(label) });
  }

  async longPressPlot(label) {
    await this.view.click({
      position: await this.locatePlot(label),
      delay: LONG_PRESS_DURATION_MS,
    });
  }

  /** Drags from the middle of `locator`. */
  async dragElement(locator, rightPx, downPx) {
    const { mouse } = this.phone.page;
    const { x, y, width, height } = await locator.boundingBox();
    await mouse.move(x + width / 2, y + height / 2);
    await mouse.down();
    await mouse.move(x + width / 2 + rightPx, y + height / 2 + downPx, { steps: 8 });
    await mouse.up();
  }

  /** Selects a plot through the search, wherever the camera is. */
  async findPlot(label) {
    await this.phone.tapButton('Find a plot');
    const field = this.phone.screen.getByRole('textbox', { name: 'Plot label' });
    await field.fill(label);
    await field.press('Enter');
  }

  /** `source` is one of "Selected", "You are here" and "Next in order". */
  async expectTarget(label, source = 'Selected') {
    await expect(this.card.getByText(`Plot ${label}`, { exact: true })).toBeVisible();
    await expect(this.card.getByText(source, { exact: true })).toBeVisible();
  }

  /** `action` is one of Note, Measure, Photo and Sample. */
  openCapture(action) {
    return this.card.getByRole('button', { name: action, exact: true }).click();
  }

  openPlotDetail() {
    return this.card.getByRole('button', { name: /^Plot / }).click();
  }

  async chooseTrait(name) {
    await this.phone.tapButton(/^Trait: /);
    await this.phone.screen.getByRole('dialog').getByText(name, { exact: true }).click();
    await expect(this.phone.getButton(`Trait: ${name}`)).toBeVisible();
  }
}
