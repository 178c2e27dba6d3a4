// What a crash report may say. Any text can hold an amount or a name, so only words from these lists are sent.
import type { Event } from '@bugsnag/expo';

const ERROR_CLASSES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'URIError', 'Invariant Violation'];

const SAFE_PHRASES = [
  'Cannot read property',
  'Cannot set property',
  'Cannot convert',
  'is not a function',
  'is not iterable',
  'is not callable',
  "doesn't exist",
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Too many re-renders',
  'Rendered more hooks',
  'Rendered fewer hooks',
  'Element type is invalid',
  'Objects are not valid as a React child',
  'Text strings must be rendered within a <Text> component',
  'Invalid time value',
  'JSON Parse error',
  'Network request failed',
  'Cannot find native module',
];

export function withholdDetails({ errors, device }: Event): void {
  delete device.id;
  for (const error of errors) {
    const said = `${error.errorClass}: ${error.errorMessage}`;
    // A stack begins with the message, whose lines can be mistaken for frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => Number.isInteger(lineNumber) && Boolean(file) && !said.includes(file),
    );
    error.errorClass = ERROR_CLASSES.includes(error.errorClass) ? error.errorClass : 'Error';
    error.errorMessage = SAFE_PHRASES.find((phrase) => said.includes(phrase)) ?? 'Message withheld';
  }
}
