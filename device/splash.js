/** A phone's splash leaves by itself, with the first frame. */
export function hideSplash() {}
