export const TripList = () => null; // PENDING
export const ActiveTripBar = () => null; // PENDING
