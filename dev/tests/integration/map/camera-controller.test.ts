import { computePolygonCentre, createPlotIndex } from '@plotside/core';
import { createCameraController } from '@plotside/mobile/src/services/map/camera-controller';
import { describe, expect, it } from 'vitest';
import { createVirtualClock } from '../../../headless/virtual-clock.ts';
import { generatePlots } from '../../../support/generated-plots.ts';

const FRAME = { width: 360, height: 640, insetTop: 0, insetBottom: 0 };
const plots = generatePlots({ rowCount: 10, rangeCount: 2, plotWidthM: 2, plotLengthM: 6 });
const centres = plots.map((plot) => computePolygonCentre(plot.polygon));

function createCamera(focus, isMotionReduced = false) {
  const clock = createVirtualClock();
  const plotIndex = createPlotIndex(plots);
  const controller = createCameraController({ plots, plotIndex, clock, isMotionReduced });
  controller.setFocus(focus);
  controller.setFrame(FRAME);
  return { clock, controller, getMove: () => controller.store.getState().cameraMove };
}

describe('the map camera', () => {
  it('holds still under a finger and until its tap is reported, then catches up', async () => {
    const { clock, controller, getMove } = createCamera({ kind: 'follow', point: centres[0] });
    controller.handleTouchChange(true);
    controller.setFocus({ kind: 'follow', point: centres[1] });
    await clock.advanceTime(2000);
    controller.handleTouchChange(false);
    await clock.advanceTime(300);
    expect(getMove().camera.centre).toEqual(centres[0]);
    await clock.advanceTime(100);
    expect(getMove().camera.centre).toEqual(centres[1]);
  });

  it('stays where it was dragged, and labels that area', async () => {
    const { clock, controller, getMove } = createCamera({ kind: 'follow', point: centres[0] });
    const move = getMove();
    controller.handleTouchChange(true);
    controller.handleDrag();
    controller.handleCameraChange({ ...move.camera, centre: centres[9] });
    controller.handleTouchChange(false);
    await clock.advanceTime(1000);
    expect(getMove()).toBe(move);
    expect(controller.store.getState().window.camera.centre).toEqual(centres[9]);
  });

  it('does not move for the jitter of a receiver at rest', () => {
    const { controller, getMove } = createCamera({ kind: 'follow', point: centres[0] });
    const move = getMove();
    controller.setFocus({ kind: 'follow', point: [centres[0][0], centres[0][1] + 1e-7] });
    expect(getMove()).toBe(move);
  });

  it('fits the trial again when the card grows, unless a tap made it grow', async () => {
    const { clock, controller, getMove } = createCamera({ kind: 'fit', plots });
    const firstMove = getMove();
    controller.setFrame({ ...FRAME, insetBottom: 100 });
    const secondMove = getMove();
    controller.handleTouchChange(true);
    controller.handleTouchChange(false);
    await clock.advanceTime(1000);
    controller.setFrame({ ...FRAME, insetBottom: 200 });
    expect(secondMove).not.toBe(firstMove);
    expect(getMove()).toBe(secondMove);
  });

  it('jumps when motion is reduced', () => {
    const { controller, getMove } = createCamera(null, true);
    controller.setFocus({ kind: 'follow', point: centres[3] });
    expect(getMove()).toMatchObject({ camera: { centre: centres[3] }, durationMs: 0 });
  });
});
