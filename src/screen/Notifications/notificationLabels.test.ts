import {expect, it} from 'vitest';
import {getHeadline} from './notificationLabels';

it('keeps a headline left-to-right when the actor has a right-to-left name', () => {
  expect(getHeadline('comment', 'عمر')).toBe('\u200e\u2068عمر\u2069 commented');
});
