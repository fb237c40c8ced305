import { INITIAL_ZOOM, scaleZoom, toggleZoom, translateZoom } from '../../../src/features/records/zoom';

const VIEWPORT = { width: 400, height: 600 };

test('pinching in fully centres the photo again', () => {
  expect(scaleZoom({ scale: 2, x: 150, y: 200 }, 0.1, VIEWPORT)).toEqual(INITIAL_ZOOM);
});

test('panning stops at the edge of the zoomed page', () => {
  expect(translateZoom({ scale: 2, x: 0, y: 0 }, 999, -999, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -300 });
});

test('a double tap on a corner keeps that corner in place', () => {
  expect(toggleZoom(INITIAL_ZOOM, { x: 0, y: 0 }, VIEWPORT)).toEqual({ scale: 2.5, x: 300, y: 450 });
});
