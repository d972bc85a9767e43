/** The browser counts clicks in a row, by the system's double-click setting. */
const isRepeatTap = (event) => event.nativeEvent?.detail > 1;

export {isRepeatTap};
