// Jest has no CSS pipeline, so classes become no styles there.
export {};
