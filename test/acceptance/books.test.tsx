import { addPaperBook } from '../support/fixtures';
import { fill, hold, openApp, press, returnToApp, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

test.each([
  ['00:10', '23:50'],
  ['23:50', '00:10'],
])(
  '300 pages, at 20 on day 0 (%s) and 80 on day 3 (%s), is 20 pages/day and 11 days',
  async (first, second) => {
    const app = createTestApp({ now: `2027-03-01T${first}` });
    addPaperBook(app, 'Persuasion', 300, '20');
    await openApp(app);
    app.advanceTo(`2027-03-04T${second}`);
    await returnToApp();

    await press(/^Persuasion/);
    await fill('Page reached', '80');
    await press('Log page');
    await hold(/^Persuasion/);

    expect(text('20 pages/day')).toBeOnTheScreen();
    expect(text('11 days')).toBeOnTheScreen();
  },
);
