export { default as mileageRateApi } from "./api/mileageRateApi.js";
export { default as tripApi } from "./api/tripApi.js";
export const TripList = () => null; // PENDING
export const ActiveTripBar = () => null; // PENDING
