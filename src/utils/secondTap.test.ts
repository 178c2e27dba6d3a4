import { isSecondTap } from './secondTap';

const tapAt = (timeStamp: number, pageX?: number, pageY = pageX) =>
  isSecondTap({ timeStamp, nativeEvent: { pageX, pageY } } as never);

test('only a quick second tap on the same spot is ignored', () => {
  const taps = [tapAt(1000, 100), tapAt(1400, 110), tapAt(1600, 100), tapAt(1650, 200), tapAt(1700), tapAt(1710)];
  expect(taps).toEqual([false, true, false, false, false, false]);
});
