import { expect } from '@playwright/test';

/** Counts the colours in a PNG image, using the page's own decoder. */
function countColours(page, png) {
  return page.evaluate(async base64 => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
      '2d',
    );
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return new Set(new Uint32Array(data.buffer)).size;
  }, png.toString('base64'));
}

// The empty viewer has one or two flat colours; a page's shadow or an image's edges add more.
const MAX_BLANK_COLOUR_COUNT = 3;

/** Resolves once a file preview has pixels. Chromium's PDF viewer gives no signal when it has drawn a page. */
export async function waitUntilDrawn(page) {
  const viewer = page.locator('iframe, img').last();
  await expect
    .poll(async () => countColours(page, await viewer.screenshot()), {
      timeout: 60_000,
    })
    .toBeGreaterThan(MAX_BLANK_COLOUR_COUNT);
}
