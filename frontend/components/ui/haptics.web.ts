/** Browsers log an error for a vibration that no tap led to, as after a reload, so the web has none. */
export const feelSuccess = () => {};
