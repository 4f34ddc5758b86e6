import { reviewApi } from '@aaiye/schemas/review';
import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { kokum } from '../samples/restaurants';
import { aReview, serveReviews } from '../samples/reviews';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { control, expectGone, expectShown, fill, signIn, tap } from '../support/steps';

const open = (page) => launch(`/restaurant/${kokum.id}/${page}`, { user: meera });
const WORDS = 'Lovely solkadhi, slow service.';

async function post() {
  await tap('4 stars', 'radio');
  await fill('Your review', WORDS);
  await tap('Post review');
}

describe('reviews', () => {
  test("are dated in India, with the spread spoken and the diner's own shown once", async () => {
    const own = aReview({ text: WORDS, createdAt: '2027-01-05T10:00:00.000Z' });
    serveReviews({ reviews: [aReview(), own], own });
    await open('reviews');
    expectShown('Your review', WORDS, 'Rohan Das', '21 Feb 2027');
    expect(control('5 stars · 23 reviews', 'img')).toBeVisible();
  });

  test('tell an author that theirs is hidden', async () => {
    serveReviews({ own: aReview({ hidden: true }) });
    await open('reviews');
    expectShown('Hidden by Aaiye');
  });

  test('are closed to staff, who are not offered a table', async () => {
    serveReviews({ barrier: { code: 'own_restaurant', message: 'Staff are barred.' } });
    await open('review');
    expectShown('You work here', 'Staff are barred.');
    expectGone('Book a table', 'Post review');
  });

  test('keep the draft through a failed post and an ended sign-in', async () => {
    await open('review');
    server.on(reviewApi.create, NO_ANSWER);
    await post();
    expectShown('Something went wrong. Try again');

    server.on(reviewApi.create, refusal(401, 'unauthorized', 'Sign in to continue'));
    await tap('Post review');
    await signIn();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(WORDS);
    expect(control('4 stars', 'radio')).toBeChecked();
  });

  test('are edited, not posted twice, when the first answer was lost', async () => {
    const own = aReview({ stars: 4, text: WORDS });
    await open('review');
    server.on(reviewApi.update, own);
    server.on(reviewApi.create, () => {
      serveReviews({ own });
      return NO_ANSWER;
    });
    await post();
    await tap('Save changes');
    expect(server.callsTo(reviewApi.create)).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });
});
