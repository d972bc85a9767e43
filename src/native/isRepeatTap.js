const longestGapMs = 400;
const farthestDrift = 20;

let last = {timestamp: -Infinity};

/** Whether a press is the second half of a double tap. A screen reader's press has no place, and never is. */
const isRepeatTap = (event) => {
  const {pageX, pageY, timestamp} = event?.nativeEvent ?? {};
  if (!pageX) {
    return false;
  }
  const earlier = last;
  last = {pageX, pageY, timestamp};
  return (
    timestamp - earlier.timestamp < longestGapMs &&
    Math.hypot(pageX - earlier.pageX, pageY - earlier.pageY) < farthestDrift
  );
};

export {isRepeatTap};
