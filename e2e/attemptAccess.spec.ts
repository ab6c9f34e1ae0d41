import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  field,
  metresAway,
  openNewAttempt,
  takePhotos,
  test,
} from './support';

const RULE = {
  minPhotos: 2,
  maxDistanceM: 200,
  requiredFields: [
    'personServed',
    'livesHere',
    'Was a vehicle in the driveway?',
  ],
};

/** Targets under 48 points, and anything cut off at the side of the screen. */
const findLayoutProblems = (page) =>
  page.evaluate(() => {
    const TARGETS = 'input, textarea, [role=button], [role=radio]';
    return [...document.querySelectorAll(`${TARGETS}, [dir=auto]`)]
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        const isSmall =
          element.matches(TARGETS) && Math.min(width, height) < 48;
        return isSmall || left < 0 || right > innerWidth;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

const SETUPS = [
  { name: 'in the light', colorScheme: 'light', width: 390, text: '100%' },
  { name: 'in the dark', colorScheme: 'dark', width: 390, text: '100%' },
  {
    name: 'at 320 wide with 200% text',
    colorScheme: 'light',
    width: 320,
    text: '200%',
  },
];

for (const { name, colorScheme, width, text } of SETUPS) {
  test(`each state of the form is usable ${name}`, async ({
    page,
    office,
    server,
  }) => {
    async function expectUsable() {
      await expectAccessible(page);
      expect(await findLayoutProblems(page)).toEqual([]);
    }
    await page.context().setGeolocation(metresAway(500));
    await openNewAttempt({ page, office, server }, RULE);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 700 });
    await page.evaluate((size) => {
      document.documentElement.style.fontSize = size;
    }, text);
    await expectFix(page);

    await choice(page, 'Non-service').click();
    await button(page, 'Save').click();
    await expectUsable();

    await choice(page, 'Served personally').click();
    await takePhotos(page);
    await expectUsable();
    await button(page, 'Shutter').click();
    await button(page, 'Photo 2').click();
    await expectUsable();
    await button(page, 'Close').click();

    await button(page, 'Use Jordan Avery').click();
    await choice(page, 'Yes').click();
    await field(page, RULE.requiredFields[2]).fill('No');
    await field(page, 'Notes').fill('Met at the ranch gate');
    await button(page, /More details/).click();
    await expectUsable();

    await button(page, 'Save').click();
    await expectUsable();
    await button(page, 'Go back').click();
    await button(page, 'Back').click();
    await button(page, 'New Attempt').click();
    await expect(button(page, 'Resume')).toBeVisible();
    await expectUsable();
  });
}
