// Runs in the page. A browser drops the props that limit scaling, so they are read from React.
function enlargeText(scale) {
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }
  // All are measured before any is changed, as nested text inherits its size.
  const texts = [...document.querySelectorAll('body [dir], body [dir] *')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (size) => size.replace(/[\d.]+/, (pixels) => pixels * scaleOf(element));
    return { element, sizes: { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) } };
  });
  return texts.map(({ element, sizes }) => element.animate(sizes, { fill: 'forwards' }));
}

/** Imitates a phone set to 200% text for as long as `look` runs. */
export async function withLargeText(page, look) {
  const changes = await page.evaluateHandle(enlargeText, 2);
  await look();
  await changes.evaluate((all) => all.forEach((change) => change.cancel()));
}
