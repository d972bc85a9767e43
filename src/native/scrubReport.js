const PRIVATE_TEXT = [
  [/((?:password|token|secret)\w*\W{0,3}[:=]).*/gi, '$1[removed]'],
  [/[^\s@"'<>]{1,64}(?:@|%40)[\w.-]+/g, '[email]'],
  [/[\w-]{32,}/g, '[token]'],
  [/\+?\(?\d(?:[\s().-]{0,2}\d){6,}/g, '[number]'],
];

const scrubText = (text = '') =>
  PRIVATE_TEXT.reduce(
    (clean, [pattern, standIn]) => clean.replace(pattern, standIn),
    text,
  );

const withoutQuery = (url) => url?.replace(/[?#].*/, '');

const scrubFrame = (frame) => ({
  function: frame.function,
  filename: withoutQuery(frame.filename),
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const scrubException = ({type, value, mechanism, stacktrace}) => ({
  type,
  value: scrubText(value),
  mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
  stacktrace: stacktrace && {frames: stacktrace.frames?.map(scrubFrame)},
});

/**
 * Rebuilds a Sentry event from the parts known to be safe, so that nothing a
 * later SDK adds (the page's address, an error's properties) can leak.
 */
const scrubReport = (event) => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  sdk: event.sdk,
  tags: {platform: event.tags?.platform},
  message: event.message && scrubText(event.message),
  exception: event.exception && {
    values: event.exception.values.map(scrubException),
  },
  breadcrumbs: event.breadcrumbs,
});

const scrubUrl = (url) => scrubText(withoutQuery(url));

export {scrubReport, scrubUrl};
