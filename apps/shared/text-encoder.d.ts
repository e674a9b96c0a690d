/** Hermes, browsers and Node all have it, but neither ECMAScript's nor React Native's types do. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
