/** Only a browser can ask before it closes. */
const useUnloadWarning = () => {};

export default useUnloadWarning;
