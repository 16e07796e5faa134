declare module '*.sql' {
  const script: string;
  export default script;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

// NativeWind ships an empty declaration for its Tailwind preset.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Config;
  export default preset;
}
