import AxeBuilder from '@axe-core/playwright';

const RAW_VALUE_PATTERN =
  /\b\d{4}-\d{2}-\d{2}\b|\b[\da-f]{8}-[\da-f]{4}-|\b[a-z]+_[a-z_]+\b|\b[a-z]+\.[a-z]+[A-Z]\w*|\{\{|\b(undefined|null|NaN)\b/g;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html} ${nodes[0].failureSummary}`,
    );
}

function findSmallTargets(page) {
  return page.evaluate(() => {
    const MIN_SIZE = 44;
    return [
      ...document.querySelectorAll(
        '[role=button], [role=tab], [role=radio], [role=checkbox], input[type=text], textarea',
      ),
    ]
      .filter(element => element.checkVisibility())
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < MIN_SIZE,
      )
      .map(
        element =>
          `target of ${element.offsetWidth}x${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`,
      );
  });
}

/** Finds an ISO date, id, enum value, string key or placeholder in the visible text. */
async function findRawValues(page) {
  const text = await page.locator('body').innerText();
  return (text.match(RAW_VALUE_PATTERN) ?? []).map(
    value => `raw value: ${value}`,
  );
}

/** Returns one line for each problem on the current screen. */
export async function auditScreen(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findRawValues(page)),
  ];
}
