/// <reference types="nativewind/types" />

// The package's own declaration file for the preset is empty.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Config;
  export default preset;
}
