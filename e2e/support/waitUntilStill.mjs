/** Resolves once fonts are loaded and the DOM is unchanged for several frames, which ends any animation. */
export function waitUntilStill(page) {
  return page.evaluate(async () => {
    const STILL_FRAME_COUNT = 8;
    let frameCount = 0;
    const observer = new MutationObserver(() => {
      frameCount = 0;
    });
    observer.observe(document, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (frameCount < STILL_FRAME_COUNT) {
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}
