import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const NAME = String.raw`[A-Za-z_$][\w$]{0,29}`;
const PATH = String.raw`${NAME}(\.${NAME})*`;

/** A message can quote a link, an address or a reply. These kinds quote only code, so they alone are sent. */
const MESSAGE_ABOUT_CODE = new RegExp(
  `^(${[
    String.raw`Cannot (read|set) propert(y|ies)( '${NAME}')? of (undefined|null)( \((reading|setting) '${NAME}'\))?$`,
    String.raw`${PATH} is not (a function|a constructor|an object|iterable|defined)`,
    String.raw`Property '${NAME}' doesn't exist`,
    String.raw`Minified React error #\d+`,
    String.raw`Maximum (call stack size|update depth) exceeded`,
  ].join("|")})`,
);
const SCRIPT = /\.([cm]?js|tsx?|bundle|jsbundle)$/;

function safeMessage({ type, value = "" }: Exception): string {
  if (type === "RequestError") return value;
  return MESSAGE_ABOUT_CODE.exec(value)?.[0] ?? "(message withheld)";
}

/** Sentry may take the page's address, or a line of the message, for a frame. Source maps give the names back. */
function safeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap(({ filename = "", lineno, colno, in_app }) => {
    const [file = ""] = filename.split(/[?#]/);
    return SCRIPT.test(file) && lineno !== undefined ? [{ filename: file, lineno, colno, in_app }] : [];
  });
}

function safeException(exception: Exception): Exception {
  const { type, mechanism, stacktrace } = exception;
  return {
    type,
    value: safeMessage(exception),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: safeFrames(stacktrace?.frames) },
  };
}

/** Builds the event anew from what cannot name a person, so that a field Sentry adds later is left out too. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  if (!event.exception?.values?.length) return null;
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: event.exception.values.map(safeException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
