// Visits every screen and state. Set SCREENSHOTS to a folder to look at them.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { launch } from './support/app';
import { SETUPS, tourAt } from './support/tour';

describe('every screen', { concurrency: true }, () => {
  for (const setup of SETUPS) {
    test(`is accessible, with a clean console, at ${setup.join('-')}`, async (context) => {
      const app = await launch();
      context.after(app.close);
      const { open, look, problems } = tourAt(app, setup, 'main');
      let owner = await open('/?case=sign-2.9-color4');
      await look('home', 'Koi Pond');
      await owner.tap('Will my device work?');
      await look('device-guide', 'Very likely');
      await owner.tap('Back');
      await owner.tap('Camera');
      await look('camera-denied', 'Camera permission is denied');
      await owner.tap('Back');
      await owner.preview();
      await look('preview');
      await owner.tap('Cast Now');
      await look('transferring', 'Adjusted for');
      await look('refreshing', /Refreshing|Done/);
      await look('done', 'Done');
      await owner.demo('switch', 'Remove the tag');
      await owner.tap('Cast again');
      await look('waiting', "Hold the phone's back");
      await owner.demo('radio', 'A foreign tag');
      await owner.demo('switch', 'Remove the tag');
      await owner.tap('Hide demo controls');
      await look('failed', 'Unsupported device');
      await owner.demo('radio', 'Case 3.7″');
      await owner.demo('switch', 'Fail a chunk');
      await owner.tap('Hide demo controls');
      await owner.tap('Retry');
      await look('chunk-refused', 'did not get through');
      await owner.tap('Close');
      await owner.tab('Original');
      await owner.tap('Fit the whole picture');
      await owner.tap('Save to album');
      await look('original-saved', 'Saved to album');
      await owner.tap(/ · /);
      await look('models', 'Preview for');
      await owner.tap('Mirrored or upside down?');
      await look('test-card', 'Cast test card');
      await owner.tap('Back');
      await owner.chooseModel('Demo Color');
      await owner.tab('Preview effect');
      await owner.demo('switch', 'No NFC');
      await owner.tap('Hide demo controls');
      await look('no-nfc', 'has no NFC');
      await owner.tap('Back');
      await look('home-recents');
      await owner.tap('See all');
      await look('recents', 'Sign 2.9″');
      await owner.tap('Clear all');
      await look('clear-all', 'Clear all recent casts?');
      await owner.tap('Cancel');
      await owner.tap(/^Delete the cast/);
      await look('undo', 'Cast deleted');
      await owner.tap('Back');
      await owner.pick({ name: 'empty.png', mimeType: 'image/png', buffer: Buffer.alloc(0) });
      await look('unreadable', 'not a picture');
      await owner.tab('Store');
      await look('store', 'Sample sign');
      await owner.tap(/Sample case/);
      await look('product', 'battery-free');
      await owner.tap('Back');
      await owner.tab('Settings');
      await look('settings', 'Privacy');
      assert.deepEqual(owner.consoleProblems, []);

      await owner.page.context().setOffline(true);
      await owner.tab('Store');
      await look('store-offline', 'You are offline');
      await owner.tab('Home');
      await look('home-offline', 'Showing saved artwork');
      await owner.tap('Koi Pond');
      await look('artwork-offline', 'could not be downloaded');

      let refuse = () => {};
      const refusal = new Promise<void>((resolve) => (refuse = resolve));
      owner = await open('/', { permissions: ['camera'] }, (page) =>
        page.route(/\/(artwork|products)$/, (route) => refusal.then(() => route.fulfill({ status: 503 }))),
      );
      await look('home-loading', 'Loading artwork');
      refuse();
      await look('home-failed', 'Artwork unavailable – retry');
      await owner.tab('Store');
      await look('store-failed', 'could not be loaded');
      await owner.tab('Home');
      await owner.tap('Camera');
      await owner.button('Take photo').click({ trial: true });
      await look('camera');
      assert.deepEqual(problems, []);
    });
  }
});
