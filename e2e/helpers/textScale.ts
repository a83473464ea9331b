/**
 * Applies a system text size, which a browser lacks, as React Native would: to each text and
 * input, within its `allowFontScaling` and `maxFontSizeMultiplier`. A `scale` of 1 removes it.
 */
export function setTextScale(page, scale) {
  return page.evaluate((requestedScale) => {
    function getScaleLimit(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
      for (let depth = 0; fiber && depth < 7; depth += 1, fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    document.getElementById("text-scale")?.remove();
    if (requestedScale === 1) return;
    const rules = [...document.querySelectorAll("[dir=auto], input, textarea")].map(
      (element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const factor = Math.min(requestedScale, getScaleLimit(element));
        element.dataset.textIndex = index;
        if (factor === 1) return "";
        return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
      },
    );
    const style = Object.assign(document.createElement("style"), { id: "text-scale" });
    style.textContent = rules.join("\n");
    document.head.append(style);
  }, scale);
}
