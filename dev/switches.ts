/** The page's query string, which chooses what the stand-ins play: `?sample&camera=denied`. */
export const switches = new URLSearchParams(location.search);
